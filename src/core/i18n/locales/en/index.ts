import animations from "./animations.json";
import charge from "./charge.json";
import common from "./common.json";
import home from "./home.json";
import toys from "./toys.json";

export const en = { animations, charge, common, home, toys };
