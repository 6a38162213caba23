import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { advanceTime } from "../../../helpers/time";
import { createServices } from "./standIns";

const INCOMING_FILE = { uri: "content://files/1", name: "cat.json", byteCount: 1200 };

async function receiveFile(native: ReturnType<typeof createServices>["native"]) {
  native.Files.onIncomingUri.emitter.emitValue("content://files/1");
  await advanceTime();
}

it("passes an incoming file to the listener", async () => {
const { services, native } = createServices();
const listener = jest.fn();
services.files.subscribeToIncomingFiles(listener);

await receiveFile(native);

expect(listener.mock.calls).toEqual([[INCOMING_FILE]]);
});

it("retains a file that arrives while no listener exists", async () => {
const { services, native } = createServices();
const listener = jest.fn();
const unsubscribe = services.files.subscribeToIncomingFiles(jest.fn());
unsubscribe();
await receiveFile(native);

services.files.subscribeToIncomingFiles(listener);

expect(listener.mock.calls).toEqual([[INCOMING_FILE]]);
});

it("does not repeat a file for a later listener", async () => {
const { services, native } = createServices();
const laterListener = jest.fn();
services.files.subscribeToIncomingFiles(jest.fn());
await receiveFile(native);

services.files.subscribeToIncomingFiles(laterListener);

expect(laterListener).not.toHaveBeenCalled();
});

it("passes on an unreadable file, so that the import can report it", async () => {
const { services, native } = createServices();
const listener = jest.fn();
native.Files.getMetadata.mockRejectedValue(new Error("getMetadata threw SecurityException"));
services.files.subscribeToIncomingFiles(listener);

await receiveFile(native);
consumeErrorLogs();

expect(listener).toHaveBeenCalledWith({ uri: "content://files/1", name: "", byteCount: 0 });
});
