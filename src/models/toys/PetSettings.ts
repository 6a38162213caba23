import { z } from "zod";

import { createNameSchema } from "../text";

export const PET_SPECIES = ["ghost", "frog", "penguin", "axolotl", "owl", "robot"] as const;
export type PetSpecies = (typeof PET_SPECIES)[number];

export const MAX_PET_NAME_LENGTH = 20;

export const petNameSchema = createNameSchema(MAX_PET_NAME_LENGTH);

/** Local time as "HH:mm". */
const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const petSettingsSchema = z.object({
  species: z.enum(PET_SPECIES),
  name: petNameSchema,
  sleepStart: timeOfDaySchema,
  sleepEnd: timeOfDaySchema,
});
export type PetSettings = z.infer<typeof petSettingsSchema>;

export const DEFAULT_PET_SETTINGS: PetSettings = {
  species: "ghost",
  name: "Mochi",
  sleepStart: "23:00",
  sleepEnd: "07:00",
};
