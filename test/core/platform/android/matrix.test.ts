import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { advanceTime } from "../../../helpers/time";
import { createServices } from "./standIns";

const CLIP = { frames: ["0f"], durationsMs: [25], shouldLoop: false, startsAtMs: 1000 };

it.each([[true, "full"], [false, "preview"]])("detects a service availability of %s as mode %s", async (isAvailable, mode) => {
const { services, native } = createServices();
native.Matrix.detectAvailability.mockResolvedValue(isAvailable);

expect(await services.matrix.detectProfile()).toMatchObject({ model: "phone3", mode });
});

it("reports a failure and a recovery as profiles", () => {
const { services, native } = createServices();
const modes: string[] = [];
services.matrix.subscribeToProfile((profile) => modes.push(profile.mode));

native.Matrix.onAvailability.emitter.emitValue(false);
native.Matrix.onAvailability.emitter.emitValue(true);

expect(modes).toEqual(["preview", "full"]);
});

it("removes its native listener when the profile subscription ends", () => {
const { services, native } = createServices();
const unsubscribe = services.matrix.subscribeToProfile(jest.fn());

unsubscribe();

expect(native.Matrix.onAvailability.emitter.listenerCount).toBe(0);
});

it("sends a toy clip with isLive", () => {
const { services, native } = createServices();

services.matrix.showFrames(CLIP, { kind: "toy", isLive: true });

expect(native.Matrix.showToyClip).toHaveBeenCalledWith(CLIP, true);
});

it("sends an overlay clip with endsAtMs", () => {
const { services, native } = createServices();

services.matrix.showFrames(CLIP, { kind: "overlay", endsAtMs: 6000 });

expect(native.Matrix.showOverlayClip).toHaveBeenCalledWith(CLIP, 6000);
});

it("opens only the requested toy picker when it exists", async () => {
const { services, native } = createServices();
native.ToyHost.openToyPicker.mockResolvedValue(true);

await services.toyHost.openToyPicker("alwaysOn");

expect(native.ToyHost.openToyPicker.mock.calls).toEqual([[true]]);
});

it("opens the always-on picker when the live picker is missing", async () => {
const { services, native } = createServices();
native.ToyHost.openToyPicker.mockImplementation(async (isAlwaysOn) => isAlwaysOn);

expect(await services.toyHost.openToyPicker("live")).toBe(true);
});

it("resolves to false when the system has neither picker", async () => {
const { services, native } = createServices();
native.ToyHost.openToyPicker.mockResolvedValue(false);

expect(await services.toyHost.openToyPicker("live")).toBe(false);
});

it("logs a system settings screen that fails to open", async () => {
const { services, reactNative } = createServices();
reactNative.Linking.sendIntent.mockRejectedValue(new Error("No activity"));

services.toyHost.openSystemSettings();
await advanceTime();

expect(consumeErrorLogs()).toEqual(['Starting intent "android.settings.SETTINGS" failed']);
});
