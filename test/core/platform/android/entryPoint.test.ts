import { advanceTime } from "../../../helpers/time";
import { installStandIns } from "./standIns";

const UI_PACKAGES = ["@react-navigation/native", "react-native-gesture-handler", "react-native-linear-gradient", "react-native-paper", "react-native-reanimated", "react-native-svg"];

/** Evaluates index.js as a process that has no Activity does. */
async function startProcess() {
  const standIns = installStandIns();
  const loadedUiPackages: string[] = [];
  for (const name of UI_PACKAGES) jest.doMock(name, () => loadedUiPackages.push(name));

  require("../../../../index");
  await advanceTime();
  return { ...standIns, loadedUiPackages };
}

it("registers the component that MainActivity names", async () => {
const { reactNative } = await startProcess();

expect(reactNative.AppRegistry.registerComponent).toHaveBeenCalledWith("Dotling", expect.any(Function));
});

it("sends a bound toy's frames to the matrix without an Activity", async () => {
const { native, emitSystemEvent } = await startProcess();

emitSystemEvent("toyHost", { type: "toyBound", toyId: "clock" });

const [clip] = native.Matrix.showToyClip.mock.calls[0];
expect(clip.frames[0]).toMatch(/^[0-9a-f]{625}$/);
});

it("loads no UI package to run a toy", async () => {
const { emitSystemEvent, loadedUiPackages } = await startProcess();

emitSystemEvent("toyHost", { type: "toyBound", toyId: "clock" });
await advanceTime();

expect(loadedUiPackages).toEqual([]);
});

it("starts no JavaScript timer, which would not fire without an Activity", async () => {
const { emitSystemEvent } = await startProcess();

emitSystemEvent("toyHost", { type: "toyBound", toyId: "clock" });

expect(jest.getTimerCount()).toBe(0);
});

it("acknowledges the event that started the process", async () => {
const { native, emitSystemEvent } = await startProcess();

emitSystemEvent("scheduler", { type: "alarmCleared" });
await advanceTime();

expect(native.SystemEvents.acknowledgeEvents.mock.calls).toEqual([[1]]);
});
