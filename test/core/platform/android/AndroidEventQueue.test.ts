import { createServices } from "./standIns";

const CALL_IDLE = { type: "callIdle" };

it.each([["bluetooth", { type: "bluetoothConnected", address: "00:11:22:33:44:55" }], ["calls", { type: "callRinging", phoneNumber: "" }], ["power", { level: 80, isPlugged: true }], ["scheduler", { type: "alarmCleared" }], ["toyHost", { type: "toyBound", toyId: "pet" }]] as const)("passes a %s event to the listeners of that service", (source, event) => {
const { services, emitSystemEvent } = createServices();
const listener = jest.fn();
services[source].subscribe(listener);

emitSystemEvent(source, event);

expect(listener.mock.calls).toEqual([[event]]);
});

it("does not pass an event to the listeners of another source", () => {
const { services, emitSystemEvent } = createServices();
const listener = jest.fn();
services.bluetooth.subscribe(listener);

emitSystemEvent("calls", CALL_IDLE);

expect(listener).not.toHaveBeenCalled();
});

it("does not pass an event to a removed listener", () => {
const { services, emitSystemEvent } = createServices();
const listener = jest.fn();
const unsubscribe = services.calls.subscribe(listener);

unsubscribe();
emitSystemEvent("calls", CALL_IDLE);

expect(listener).not.toHaveBeenCalled();
});

it("adds its native listener before it requests the queued events", () => {
const { onEvent, startDelivery } = createServices().native.SystemEvents;

expect(onEvent.mock.invocationCallOrder[0]).toBeLessThan(startDelivery.mock.invocationCallOrder[0]);
});

it("makes no native call to acknowledge when no event has arrived", () => {
const { services, native } = createServices();

services.eventQueue.acknowledgeEvents();

expect(native.SystemEvents.acknowledgeEvents).not.toHaveBeenCalled();
});

it("acknowledges the newest received sequence number once", () => {
const { services, native, emitSystemEvent } = createServices();
emitSystemEvent("calls", CALL_IDLE);
emitSystemEvent("calls", CALL_IDLE);

services.eventQueue.acknowledgeEvents();
services.eventQueue.acknowledgeEvents();

expect(native.SystemEvents.acknowledgeEvents.mock.calls).toEqual([[2]]);
});

it("acknowledges an event from within its own listener", () => {
const { services, native, emitSystemEvent } = createServices();
services.calls.subscribe(() => services.eventQueue.acknowledgeEvents());

emitSystemEvent("calls", CALL_IDLE);

expect(native.SystemEvents.acknowledgeEvents.mock.calls).toEqual([[1]]);
});
