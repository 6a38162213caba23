import { type Coordinates, coordinatesSchema } from "../../../models/Coordinates";

export type CoordinateAxis = keyof Coordinates;

type ParsedCoordinate = { degrees: number } | { error: "empty" | "malformed" | "outOfRange" };

/** A sign, decimal degrees with a point or a comma, a degree sign and a hemisphere letter. */
const COORDINATE_PATTERN = /^([+-]?) ?(\d+(?:[.,]\d*)?|[.,]\d+) ?°? ?([NSEW]?)$/;

/** The factor for each sign or hemisphere letter. A sign together with a letter is ambiguous. */
const SIGN_FACTORS: Record<CoordinateAxis, Partial<Record<string, number>>> = {
  lat: { "": 1, "+": 1, "-": -1, N: 1, S: -1 },
  lon: { "": 1, "+": 1, "-": -1, E: 1, W: -1 },
};

/** Parses a latitude or longitude as it is typed, or pasted from a map or a web page. */
export function parseCoordinate(text: string, axis: CoordinateAxis): ParsedCoordinate {
  // U+2212 and U+2013 are the minus sign and the en dash of typeset text.
  const normalizedText = text
    .trim()
    .toUpperCase()
    .replace(/\s+/g, " ")
    .replace(/[\u2212\u2013]/, "-");
  if (normalizedText === "") return { error: "empty" };

  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return { error: "malformed" };

  const [, sign, digits, hemisphere] = match;
  const factor = SIGN_FACTORS[axis][sign + hemisphere];
  if (factor === undefined) return { error: "malformed" };

  const degrees = factor * Number(digits.replace(",", "."));
  const isInRange = coordinatesSchema.shape[axis].safeParse(degrees).success;
  return isInRange ? { degrees } : { error: "outOfRange" };
}
