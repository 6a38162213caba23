import { createServices } from "./standIns";

const INPUT_FILE = { uri: "content://files/1", name: "cat.json", byteCount: 1200 };
const OUTPUT_FILE = { name: "backup.json", mimeType: "application/json", content: "{}" };
const CANCELLATION = { code: "OPERATION_CANCELED" };

it("measures a picked file whose provider omits the size", async () => {
const { services, picker } = createServices();
picker.pick.mockResolvedValue([{ uri: "content://files/1", name: null, size: null }]);

expect(await services.files.pickFile()).toEqual(INPUT_FILE);
});

it("resolves to null when the picker is cancelled", async () => {
const { services, picker } = createServices();
picker.pick.mockRejectedValue(CANCELLATION);

expect(await services.files.pickFile()).toBeNull();
});

it("resolves to null when the picker is already open", async () => {
const { services, picker } = createServices();
picker.pick.mockRejectedValue({ code: "ASYNC_OP_IN_PROGRESS" });

expect(await services.files.pickFile()).toBeNull();
});

it("rejects when the picker fails", async () => {
const { services, picker } = createServices();
picker.pick.mockRejectedValue({ code: "NULL_PRESENTER" });

await expect(services.files.pickFile()).rejects.toEqual({ code: "NULL_PRESENTER" });
});

it("reads no more text than the byteCount that the caller has checked", async () => {
const { services, native } = createServices();

await services.files.readText(INPUT_FILE);

expect(native.Files.readText).toHaveBeenCalledWith("content://files/1", 1200);
});

it("decodes the bytes that it reads", async () => {
const { services, native } = createServices();
native.Files.readBase64.mockResolvedValue("R0lG");

expect(await services.files.readBytes(INPUT_FILE, 3)).toEqual(Uint8Array.of(71, 73, 70));
});

it("percent-encodes the name of a shared file", async () => {
const { services, share } = createServices();

await services.files.shareFile({ ...OUTPUT_FILE, name: "100% #1 🐸.json" });

expect(share.open).toHaveBeenCalledWith({ url: "file:///cache/100%25%20%231%20%F0%9F%90%B8.json", type: "application/json", failOnCancel: false });
});

it("leaves the encoding of text to the native module", async () => {
const { services, native } = createServices();

await services.files.shareFile(OUTPUT_FILE);

expect(native.Files.writeText).toHaveBeenCalledWith("file:///cache/backup.json", "{}");
});

it("writes binary content as base64", async () => {
const { services, fileSystem } = createServices();

await services.files.shareFile({ name: "cat.gif", mimeType: "image/gif", content: Uint8Array.of(71, 73, 70) });

expect(fileSystem.writeFile).toHaveBeenCalledWith("file:///cache/cat.gif", "R0lG", "base64");
});

it("resolves to true when the file is saved", async () => {
const { services, picker } = createServices();
picker.saveDocuments.mockResolvedValue([{ error: null }]);

expect(await services.files.saveFile(OUTPUT_FILE)).toBe(true);
});

it("resolves to false when saving is cancelled", async () => {
const { services, picker } = createServices();
picker.saveDocuments.mockRejectedValue(CANCELLATION);

expect(await services.files.saveFile(OUTPUT_FILE)).toBe(false);
});

it("rejects when the save result holds an error", async () => {
const { services, picker } = createServices();
picker.saveDocuments.mockResolvedValue([{ error: "No output stream" }]);

await expect(services.files.saveFile(OUTPUT_FILE)).rejects.toThrow("saveDocuments failed: No output stream");
});

it("deletes its temporary copy when saving is cancelled", async () => {
const { services, picker, fileSystem } = createServices();
picker.saveDocuments.mockRejectedValue(CANCELLATION);

await services.files.saveFile(OUTPUT_FILE);

expect(fileSystem.unlink).toHaveBeenCalledWith("file:///cache/save.tmp");
});

it("decodes an image to RGBA bytes", async () => {
const { services, native } = createServices();
native.ImageDecoder.decodeImage.mockResolvedValue({ width: 1, height: 1, rgbaBase64: "AQID/w==" });

expect(await services.imageDecoder.decodeImage(INPUT_FILE, 200)).toEqual({ width: 1, height: 1, pixels: Uint8Array.of(1, 2, 3, 255) });
});
