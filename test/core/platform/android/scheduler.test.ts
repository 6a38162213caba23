import { createServices } from "./standIns";



it("runs only the callback of the timer that fired", () => {
const { services, native } = createServices();
const firedTimers: string[] = [];
services.scheduler.startTimer(500, () => firedTimers.push("first"));
services.scheduler.startTimer(100, () => firedTimers.push("second"));

native.Scheduler.onTimer.emitter.emitValue(2);

expect(firedTimers).toEqual(["second"]);
});

it("rounds a fractional delay up, so that the timer is never early", () => {
const { services, native } = createServices();

services.scheduler.startTimer(0.4, jest.fn());

expect(native.Scheduler.startTimer).toHaveBeenCalledWith(1, 1);
});

it("cancels a native timer once", () => {
const { services, native } = createServices();
const cancelTimer = services.scheduler.startTimer(100, jest.fn());

cancelTimer();
cancelTimer();

expect(native.Scheduler.cancelTimer.mock.calls).toEqual([[1]]);
});

it("ignores the in-flight event of a cancelled timer", () => {
const { services, native } = createServices();
const callback = jest.fn();
const cancelTimer = services.scheduler.startTimer(100, callback);

cancelTimer();
native.Scheduler.onTimer.emitter.emitValue(1);

expect(callback).not.toHaveBeenCalled();
});

it("rounds a fractional alarm time up", () => {
const { services, native } = createServices();

services.scheduler.setAlarm(5000.5);

expect(native.Scheduler.setAlarm).toHaveBeenCalledWith(5001);
});

it("cancels the alarm when timeMs is null", () => {
const { services, native } = createServices();

services.scheduler.setAlarm(null);

expect(native.Scheduler.cancelAlarm).toHaveBeenCalledTimes(1);
});

it.each([["timeChanged", 1], ["alarmCleared", 0]])("before the listeners of %s, resets the time-zone cache %i times", (type, expectedCount) => {
const { services, native, emitSystemEvent } = createServices();
const getResetCount = jest.fn(() => native.Scheduler.resetTimeZoneCache.mock.calls.length);
services.scheduler.subscribe(getResetCount);

emitSystemEvent("scheduler", { type });

expect(getResetCount).toHaveReturnedWith(expectedCount);
});
