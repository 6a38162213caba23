import fc from "fast-check";

import { BackupError } from "../../../../src/features/settings/logic/BackupError";
import { parseBackup } from "../../../../src/features/settings/logic/backupFile";
import {
  createBackupText,
  DEVICE_ALERT,
  DRAWING,
  FILLED_USER_DATA,
} from "../../../helpers/backups";
import { createDrawing, createSolidFrame } from "../../../helpers/drawings";

const BACKUP_TEXT = createBackupText();
const PROPERTY_OPTIONS = { seed: 2026, numRuns: 500 };
const LIMIT_BYTE_COUNT = 33_554_432;

/** Returns null on success, and rethrows anything but a `BackupError`. */
function getErrorCode(runOperation: () => unknown) {
  try {
    runOperation();
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.code;
    throw error;
  }
}

function getParseErrorCode(text: string) {
  return getErrorCode(() => parseBackup(text));
}

function replaceField(path: (string | number)[], value: unknown) {
  const json = JSON.parse(BACKUP_TEXT);
  path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
  return JSON.stringify(json);
}

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [
    [key],
    ...listFieldPaths(field).map((path) => [key, ...path]),
  ]);
}

describe("serializeBackup", () => {
  /** Pads a label that has characters of two, three and four bytes. */
  function serializeWithByteCount(byteCount: number) {
    const serializeWithPadding = (padding: string) =>
      createBackupText({ deviceAlerts: [{ ...DEVICE_ALERT, label: `é日🎧${padding}` }] });
    return serializeWithPadding(
      "x".repeat(byteCount - Buffer.byteLength(serializeWithPadding(""))),
    );
  }

  it("writes the format, the version and the creation time", () => {
    expect(JSON.parse(BACKUP_TEXT)).toMatchObject({
      format: "dotling.backup",
      version: 1,
      createdAt: "2026-06-21T10:09:00.000Z",
    });
  });

  it("writes a file of exactly 32 MiB", () => {
    expect(Buffer.byteLength(serializeWithByteCount(LIMIT_BYTE_COUNT))).toBe(LIMIT_BYTE_COUNT);
  });

  it("refuses a file that is one UTF-8 byte over 32 MiB", () => {
    expect(getErrorCode(() => serializeWithByteCount(LIMIT_BYTE_COUNT + 1))).toBe("dataTooLarge");
  });

  it("fits 2,000 drawings of 24 frames", () => {
    const frames = new Array(24).fill(createSolidFrame(2, 25, 2000));
    const drawings = Array.from({ length: 2000 }, () => createDrawing({ frames }));

    expect(parseBackup(createBackupText({ drawings })).data.drawings).toHaveLength(2000);
  });

  it("refuses data that parseBackup would reject", () => {
    expect(() => createBackupText({ drawings: [{ ...DRAWING, frames: [] }] })).toThrow("frames");
  });
});

describe("parseBackup", () => {
  const prettyText = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2);

  it.each([
    ["as written", BACKUP_TEXT],
    ["with a byte-order mark", `\ufeff${BACKUP_TEXT}`],
    ["pretty-printed", prettyText],
    ["with CRLF", `${prettyText}\n`.replaceAll("\n", "\r\n")],
    ["with an unknown key", replaceField(["comment"], "Before the move")],
  ])("reads every record of a backup %s", (_description, text) => {
    expect(parseBackup(text).data).toEqual(FILLED_USER_DATA);
  });

  it("retains the attribution of a drawing, including unknown keys", () => {
    const text = createBackupText({
      drawings: [{ ...DRAWING, meta: { author: "Zoë", likes: 3 } }],
    });

    expect(parseBackup(text).data.drawings[0].meta).toEqual({ author: "Zoë", likes: 3 });
  });

  it.each([
    ["an empty file", "notBackup", ""],
    ["plain text", "notBackup", "Shopping list"],
    ["JSON null", "notBackup", "null"],
    ["another app's backup", "notBackup", '{"format":"other.backup","version":7}'],
    ["deeply nested JSON", "notBackup", "[".repeat(100_000)],
    ["a community drawing", "drawingFile", '{"v":4,"frames":[{"d":100,"p":[0,255]}]}'],
    ["a GlyphWorks drawing", "drawingFile", '{"format":"glyph.design","variants":{}}'],
    ["a text drawing", "drawingFile", new Array(137).fill(255).join(", ")],
    ["version 2", "newerVersion", '{"format":"dotling.backup","version":2,"data":[]}'],
    ["version 0", "corrupted", replaceField(["version"], 0)],
    ["a duplicate id", "corrupted", replaceField(["data", "drawings", 1], DRAWING)],
    ["a frame of the wrong size", "corrupted", replaceField(["data", "drawings", 0, "size"], 13)],
  ])("rejects %s as %s", (_description, expectedCode, text) => {
    expect(getParseErrorCode(text)).toBe(expectedCode);
  });

  const offsetAfterFormat = fc.integer({
    min: '{"format":"dotling.backup'.length,
    max: BACKUP_TEXT.length - 1,
  });

  it("rejects every truncated file as corrupted", () => {
    fc.assert(
      fc.property(offsetAfterFormat, (length) => {
        expect(getParseErrorCode(BACKUP_TEXT.slice(0, length))).toBe("corrupted");
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects every file with a zeroed block as corrupted", () => {
    fc.assert(
      fc.property(offsetAfterFormat, fc.integer({ min: 1, max: 512 }), (offset, byteCount) => {
        const bytes = Buffer.from(BACKUP_TEXT);
        bytes.subarray(offset, offset + byteCount).fill(0);

        expect(getParseErrorCode(bytes.toString())).toBe("corrupted");
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("rejects the whole file as corrupted when any one field is missing or has the wrong type", () => {
    const path = fc.constantFrom(...listFieldPaths(FILLED_USER_DATA));
    fc.assert(
      fc.property(path, fc.constantFrom(undefined, {}, [[]], 1e21), (keys, value) => {
        expect(getParseErrorCode(replaceField(["data", ...keys], value))).toBe("corrupted");
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("returns a valid backup or reports corruption when any bytes are overwritten", () => {
    fc.assert(
      fc.property(offsetAfterFormat, fc.uint8Array({ minLength: 1 }), (offset, noise) => {
        const bytes = Buffer.from(BACKUP_TEXT);
        Buffer.from(noise).copy(bytes, offset);

        expect([null, "corrupted"]).toContain(getParseErrorCode(bytes.toString()));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
