import { z } from "zod";

import { badgeSettingsSchema, DEFAULT_BADGE_SETTINGS } from "./toys/BadgeSettings";
import { canvasSettingsSchema, DEFAULT_CANVAS_SETTINGS } from "./toys/CanvasSettings";
import { chargeSettingsSchema, DEFAULT_CHARGE_SETTINGS } from "./toys/ChargeSettings";
import { clockSettingsSchema, DEFAULT_CLOCK_SETTINGS } from "./toys/ClockSettings";
import { DEFAULT_MUSIC_SETTINGS, musicSettingsSchema } from "./toys/MusicSettings";
import { DEFAULT_PET_SETTINGS, petSettingsSchema } from "./toys/PetSettings";
import { DEFAULT_SAND_SETTINGS, sandSettingsSchema } from "./toys/SandSettings";

function createToyConfigSchema<Settings extends z.ZodType>(settings: Settings) {
  return z.object({ enabled: z.boolean(), settings });
}

export const toyConfigsSchema = z.object({
  clock: createToyConfigSchema(clockSettingsSchema),
  music: createToyConfigSchema(musicSettingsSchema),
  charge: createToyConfigSchema(chargeSettingsSchema),
  pet: createToyConfigSchema(petSettingsSchema),
  sand: createToyConfigSchema(sandSettingsSchema),
  badge: createToyConfigSchema(badgeSettingsSchema),
  canvas: createToyConfigSchema(canvasSettingsSchema),
});
export type ToyConfigs = z.infer<typeof toyConfigsSchema>;
export type ToyId = keyof ToyConfigs;
export type ToySettings<Id extends ToyId> = ToyConfigs[Id]["settings"];

export const toyIdSchema = toyConfigsSchema.keyof();

export const DEFAULT_TOY_CONFIGS: ToyConfigs = {
  clock: { enabled: true, settings: DEFAULT_CLOCK_SETTINGS },
  music: { enabled: true, settings: DEFAULT_MUSIC_SETTINGS },
  charge: { enabled: true, settings: DEFAULT_CHARGE_SETTINGS },
  pet: { enabled: true, settings: DEFAULT_PET_SETTINGS },
  sand: { enabled: true, settings: DEFAULT_SAND_SETTINGS },
  badge: { enabled: true, settings: DEFAULT_BADGE_SETTINGS },
  canvas: { enabled: true, settings: DEFAULT_CANVAS_SETTINGS },
};

export function patchToySettings<Id extends ToyId>(
  configs: ToyConfigs,
  toyId: Id,
  patch: Partial<ToySettings<Id>>,
): ToyConfigs {
  const config = configs[toyId];
  return { ...configs, [toyId]: { ...config, settings: { ...config.settings, ...patch } } };
}

export function setToyEnabled(configs: ToyConfigs, toyId: ToyId, enabled: boolean): ToyConfigs {
  return { ...configs, [toyId]: { ...configs[toyId], enabled } };
}
