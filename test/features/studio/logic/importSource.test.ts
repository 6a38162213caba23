import { FakeFiles, FakeImageDecoder } from "../../../../dev/fakes/FakeFiles";
import { readImportSource } from "../../../../src/features/studio/logic/importSource";
import {
  createDrawingJson,
  createGrayImage,
  createRingGif,
  createValues,
} from "../../../helpers/importFiles";

const MEBIBYTE = 1024 * 1024;
const JPEG_HEADER = Buffer.from("\xFF\xD8\xFF\xE1", "latin1");

/** Each file has a misleading name. */
function prepareFile(content: string | Uint8Array, byteCount?: number) {
  const services = { files: new FakeFiles(), imageDecoder: new FakeImageDecoder() };
  const file = services.files.createFile("download.pdf", content);
  services.imageDecoder.imagesByUri.set(
    file.uri,
    createGrayImage(1, 1, () => 0),
  );
  const readSource = () =>
    readImportSource(services, { ...file, byteCount: byteCount ?? file.byteCount }, 25);
  return { ...services, readSource };
}

it.each([
  ["JSON after a byte-order mark", `\uFEFF${createDrawingJson()}`, "drawing"],
  ["JSON after blank lines", "\r\n".repeat(20) + createDrawingJson(), "drawing"],
  ["a list of values", createValues().join(), "drawing"],
  ["quoted values with exponents", '"2.55E+02",'.repeat(137), "drawing"],
  ["a GIF", createRingGif(1), "gif"],
  ["a PNG", Buffer.from("\x89PNG\r\n", "latin1"), "still"],
  ["a JPEG", JPEG_HEADER, "still"],
  ["a WebP", "RIFF\n\0\0\0WEBPVP8 ", "still"],
])("identifies %s by its content", async (_title, content, expectedType) => {
  expect((await prepareFile(content).readSource()).type).toBe(expectedType);
});

it("accepts a drawing file of exactly 8 MiB", async () => {
  const { readSource } = prepareFile(createDrawingJson(), 8 * MEBIBYTE);

  expect((await readSource()).frames).toHaveLength(1);
});

it.each([
  ["a drawing file", 8, createDrawingJson()],
  ["a GIF", 8, createRingGif(1)],
  ["a photo", 64, JPEG_HEADER],
])("rejects %s over %i MiB after reading only its header", async (_title, limit, content) => {
  const { files, readSource } = prepareFile(content, limit * MEBIBYTE + 1);
  const readBytes = jest.spyOn(files, "readBytes");

  await expect(readSource()).rejects.toMatchObject({ code: "fileTooLarge", details: { limit } });
  expect(readBytes.mock.calls).toEqual([[expect.anything(), 12]]);
});
