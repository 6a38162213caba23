import alerts from "./alerts.json";
import animations from "./animations.json";
import backup from "./backup.json";
import badge from "./badge.json";
import canvas from "./canvas.json";
import charge from "./charge.json";
import clock from "./clock.json";
import common from "./common.json";
import editor from "./editor.json";
import home from "./home.json";
import music from "./music.json";
import pet from "./pet.json";
import sand from "./sand.json";
import settings from "./settings.json";
import studio from "./studio.json";
import toys from "./toys.json";

export const en = {
  alerts,
  animations,
  backup,
  badge,
  canvas,
  charge,
  clock,
  common,
  editor,
  home,
  music,
  pet,
  sand,
  settings,
  studio,
  toys,
};
