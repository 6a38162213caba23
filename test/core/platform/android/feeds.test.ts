import { createServices } from "./standIns";

const SAMPLE = { x: 0, y: 9.8, z: 0, timestampMs: 20 };

it("passes accelerometer samples to the listener", () => {
const { services, native } = createServices();
const listener = jest.fn();
services.sensors.subscribe(listener);

native.Accelerometer.onSample.emitter.emitValue(SAMPLE);

expect(listener).toHaveBeenCalledWith(SAMPLE);
});

it("keeps a feed running while another listener remains", () => {
const { services, native } = createServices();
const unsubscribe = services.sensors.subscribe(jest.fn());
services.sensors.subscribe(jest.fn());

unsubscribe();

expect(native.Accelerometer.stopUpdates).not.toHaveBeenCalled();
});

it("stops a feed when its last listener is removed", () => {
const { services, native } = createServices();
const unsubscribe = services.sensors.subscribe(jest.fn());

unsubscribe();

expect(native.Accelerometer.stopUpdates).toHaveBeenCalledTimes(1);
});

it("drops a sample that was in flight when its listener was removed", () => {
const { services, native } = createServices();
const listener = jest.fn();
const unsubscribe = services.sensors.subscribe(listener);
const [deliverSample] = native.Accelerometer.onSample.mock.calls[0];

unsubscribe();
deliverSample(SAMPLE);

expect(listener).not.toHaveBeenCalled();
});

it("requests the current power status for each new listener", () => {
const { services, native } = createServices();

services.power.subscribe(jest.fn());
services.power.subscribe(jest.fn());

expect(native.Power.startUpdates).toHaveBeenCalledTimes(2);
});

it("decodes an FFT capture as signed bytes", () => {
const { services, native } = createServices();
const listener = jest.fn();
services.audio.subscribe(listener);

native.AudioSpectrum.onSpectrum.emitter.emitValue({ fftBase64: "AH+A/w==", sampleRateHz: 48_000 });

expect(listener).toHaveBeenCalledWith({ fft: Int8Array.of(0, 127, -128, -1), sampleRateHz: 48_000 });
});

it("reports an unlock", () => {
const { services, native } = createServices();
const listener = jest.fn();
services.lockScreen.subscribeToUnlock(listener);

native.LockScreen.onUnlock.emitter.emitValue(null);

expect(listener).toHaveBeenCalledTimes(1);
});
