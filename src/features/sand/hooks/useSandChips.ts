import { useTranslation } from "react-i18next";

import type { ChipAction } from "../../../components/ActionChips";
import { useEngine } from "../../../hooks/useEngine";
import { flipSand, pauseSand, resetSand, resumeSand, startSand } from "../logic/sandActions";
import type { SandTimer } from "../logic/sandTimer";
import { sandToy } from "../logic/sandToy";

const ACTIONS = {
  start: { icon: "play-outline", reducer: startSand },
  pause: { icon: "pause", reducer: pauseSand },
  resume: { icon: "play-outline", reducer: resumeSand },
  flip: { icon: "autorenew", reducer: flipSand },
  reset: { icon: "restore", reducer: resetSand },
} as const;

const PRIMARY_ACTION_NAMES = {
  idle: "start",
  running: "pause",
  paused: "resume",
  pausedOnSide: "resume",
  done: "start",
} as const;

export function useSandChips(status: SandTimer["status"]): ChipAction[] {
  const { t } = useTranslation();
  const engine = useEngine();

  function createChip(name: keyof typeof ACTIONS): ChipAction {
    const { icon, reducer } = ACTIONS[name];
    return {
      icon,
      label: t(`sand.actions.${name}`),
      onPress: () => engine.applyReducer(sandToy, reducer),
    };
  }

  return [
    createChip(PRIMARY_ACTION_NAMES[status]),
    createChip("flip"),
    { ...createChip("reset"), disabled: status === "idle" },
  ];
}
