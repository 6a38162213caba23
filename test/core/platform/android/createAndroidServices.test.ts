import { version } from "../../../../package.json";
import { createServices } from "./standIns";

it.each([["bluetooth", "getPairedDevices", "Bluetooth", []], ["bluetooth", "isBluetoothEnabled", "Bluetooth", []], ["calls", "getMissedCalls", "CallLog", [5000]], ["contacts", "getContacts", "Contacts", []], ["location", "getLastKnownLocation", "Location", []], ["lockScreen", "isUnlocked", "LockScreen", []], ["matrix", "clearMatrix", "Matrix", []], ["matrix", "setBrightness", "Matrix", [40]], ["power", "getPowerStatus", "Power", []], ["sensors", "hasAccelerometer", "Accelerometer", []], ["toyHost", "setToyEnabled", "ToyHost", ["pet", false]], ["vibrator", "vibrateDevice", "Vibrator", [[0, 300]]]] as const)("forwards %s.%s to the %s module", (serviceName, methodName, moduleName, args) => {
const { services, native } = createServices();

Reflect.get(services[serviceName], methodName)(...args);

expect(Reflect.get(native[moduleName], methodName)).toHaveBeenCalledWith(...args);
});

it("opens the Bluetooth settings by intent action", () => {
const { services, reactNative } = createServices();

services.bluetooth.openBluetoothSettings();

expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith("android.settings.BLUETOOTH_SETTINGS");
});

it("stores data in the named database instead of the legacy store", () => {
expect(createServices().asyncStorage.createAsyncStorage).toHaveBeenCalledWith("dotling");
});

it("reports the version of package.json", () => {
expect(createServices().services.systemInfo.getAppVersion()).toBe(version);
});

it.each([["active", true], ["background", false]])("maps the app state %s to a visibility of %s", (appState, isVisible) => {
const { services, reactNative } = createServices();
reactNative.AppState.currentState = appState;

expect(services.appVisibility.isAppVisible()).toBe(isVisible);
});
