import { render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { isWorkletFunction } from "react-native-worklets";

import { AppProviders } from "../../../src/app/AppProviders";
import { buildLevelPaths } from "../../../src/components/matrix/levelPaths";
import { ToyPreview } from "../../../src/components/matrix/ToyPreview";
import { findPosterFrameIndex, getFrameIndex } from "../../../src/core/matrix/playback";
import { advanceAppTime } from "../../helpers/renderApp";
import { startDevice } from "../../helpers/TestDevice";

async function renderClockPreview(onRender = () => undefined) {
  const device = await startDevice({
    preparePhone: (phone) => phone.appVisibility.setVisible(true),
  });
  render(
    <AppProviders engine={device.engine} nativeComponents={{ Gradient: View }}>
      <Profiler id="preview" onRender={onRender}>
        <ToyPreview toyId="clock" diameter={200} />
      </Profiler>
    </AppProviders>,
  );
  await advanceAppTime();
}

it("causes no React render while clips play", async () => {
  const onRender = jest.fn();
  await renderClockPreview(onRender);
  onRender.mockClear();

  await advanceAppTime(10_000);

  expect(onRender).toHaveBeenCalledTimes(0);
});

it("draws a preview with 16 SVG paths", async () => {
  await renderClockPreview();

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(16);
});

it("groups the lit pixels of a frame by level", () => {
  const paths = buildLevelPaths("f05f");

  expect([paths[5], paths[15]]).toEqual(["M0 1h.5v.5h-.5z", "M0 0h.5v.5h-.5zM1 1h.5v.5h-.5z"]);
});

// Jest and the browser have one runtime, so only a phone throws when the directive is missing.
it.each(Object.entries({ buildLevelPaths, findPosterFrameIndex, getFrameIndex }))(
  "compiles %s, which the UI thread calls, as a worklet",
  (_name, calledFunction) => {
    expect(isWorkletFunction(calledFunction)).toBe(true);
  },
);
