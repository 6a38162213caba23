import { consumeErrorLogs } from "../../../helpers/errorLogs";
import { advanceTime } from "../../../helpers/time";
import { createServices } from "./standIns";



it.each([["location", "ACCESS_COARSE_LOCATION"], ["microphone", "RECORD_AUDIO"], ["contacts", "READ_CONTACTS"], ["phoneState", "READ_PHONE_STATE"], ["callLog", "READ_CALL_LOG"], ["bluetooth", "BLUETOOTH_CONNECT"]] as const)("checks %s as %s", async (name, androidName) => {
const { services, permissions } = createServices();
permissions.check.mockImplementation(async (permission) => permission === `android.permission.${androidName}` ? "granted" : "denied");

expect(await services.permissions.checkPermission(name)).toBe(true);
});

it.each([["granted", "granted"], ["denied", "denied"], ["blocked", "blocked"], ["unavailable", "blocked"]])("maps the request status %s to %s", async (status, expectedResult) => {
const { services, permissions } = createServices();
permissions.request.mockResolvedValue(status);

expect(await services.permissions.requestPermission("contacts")).toBe(expectedResult);
});

it("opens no screen to request exact alarms that are already granted", async () => {
const { services, permissions } = createServices();
permissions.canScheduleExactAlarms.mockResolvedValue(true);

await services.permissions.requestPermission("exactAlarm");

expect(permissions.openSettings).not.toHaveBeenCalled();
});

it.each([[true, "granted"], [false, "denied"]])("resolves an exact-alarm setting of %s as %s when the user returns", async (isAllowed, expectedResult) => {
const { services, permissions, appStates } = createServices();
const result = services.permissions.requestPermission("exactAlarm");
await advanceTime();
appStates.emitValue("background");
await advanceTime();

permissions.canScheduleExactAlarms.mockResolvedValue(isAllowed);
appStates.emitValue("active");

expect(await result).toBe(expectedResult);
});

it("resolves exact alarms as denied when their settings screen fails to open", async () => {
const { services, permissions } = createServices();
permissions.openSettings.mockRejectedValue(new Error("No activity"));

const result = await services.permissions.requestPermission("exactAlarm");
consumeErrorLogs();

expect(result).toBe("denied");
});

it("logs an application settings screen that fails to open", async () => {
const { services, permissions } = createServices();
permissions.openSettings.mockRejectedValue(new Error("No activity"));

services.permissions.openAppSettings();
await advanceTime();

expect(consumeErrorLogs()).toEqual(["Opening the application settings failed"]);
});
