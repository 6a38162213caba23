import { readdirSync } from "node:fs";
import path from "node:path";

import type { Preview, PreviewOptions } from "./preview";

/** One screen, dialog or state, and the steps that reach it from Home. */
export interface Scene extends PreviewOptions {
  name: string;
  openScene: (preview: Preview) => Promise<unknown>;
}

/** Repeats a scene on each of the three devices. */
export function createDeviceScenes(scene: Scene): Scene[] {
  return (["full", "alwaysOn", "preview"] as const).map((device) => ({
    ...scene,
    name: `${scene.name}-${device}`,
    device,
  }));
}

/** The `scenes` export of every file in `../scenes`. */
export function loadScenes(): Scene[] {
  const directory = path.join(__dirname, "../scenes");
  return readdirSync(directory).flatMap(
    (fileName) => require(path.join(directory, fileName)).scenes,
  );
}
