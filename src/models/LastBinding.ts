import { z } from "zod";

import { toyIdSchema } from "./ToyConfig";

/** The toy that the system bound most recently. */
export const lastBindingSchema = z.object({ toyId: toyIdSchema, boundAt: z.iso.datetime() });
