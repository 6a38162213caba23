import { fireEvent, screen, within } from "@testing-library/react-native";
import Svg, { Path } from "react-native-svg";

import { ALERT_MODULES } from "../../src/features/alerts/logic/alertModules";
import { SHADE_COLORS } from "../../src/features/studio/components/editor/canvasStyle";
import type { StoredDrawing } from "../../src/models/Drawing";
import { createDrawing, storeDrawings } from "./drawings";
import { createFrame, formatPathCells, parseCells } from "./editorState";
import { advanceAppTime, openApp, performAction, pressRow, renderApp, typeText } from "./renderApp";
import type { TestDevice, TestDeviceOptions } from "./TestDevice";

/** The values of `eventType` in the touch events of react-native-gesture-handler. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** A 13x13 phone without toys, so that Home mounts quickly. */
const DEVICE_OPTIONS: TestDeviceOptions = {
  model: "phone4aPro",
  modules: { toys: [], alerts: ALERT_MODULES },
};

/** A label query is several times faster than a role query on the editor's large tree. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceAppTime();
}

export function getCanvas() {
  return screen.getByRole("img", { name: /^(Drawing grid|Animation playing)/ });
}

/** Opens a new 13x13 drawing. */
export async function openNewDrawing() {
  const device = await renderApp(DEVICE_OPTIONS);
  await pressRow("Studio");
  await pressControl("New drawing");
  return device;
}

/** Opens a saved 13x13 drawing that is named "Sun". */
export async function openSavedDrawing(overrides: Partial<StoredDrawing> = {}) {
  const drawing = createDrawing({ size: 13, frames: [createFrame("6,6")], ...overrides });
  const device = await renderApp({
    ...DEVICE_OPTIONS,
    preparePhone: (phone) => storeDrawings(phone, [drawing]),
  });
  await pressRow("Studio");
  await pressRow("Sun");
  return device;
}

export async function restartInStudio(device: TestDevice) {
  screen.unmount();
  await device.killProcess();
  await openApp(device);
  await pressRow("Studio");
}

export async function saveWithName(name: string) {
  await pressControl("Save drawing");
  await typeText("Name", name);
  await pressControl("Save");
}

/** Emits the native touch event for one finger on each of `cells`, where the canvas renders them. */
export async function fireTouches(type: keyof typeof TOUCH_EVENT_TYPES, cells: string) {
  const canvas = getCanvas();
  const { viewBox, width } = within(canvas).UNSAFE_getAllByType(Svg)[0].props;
  const [left, top, viewBoxWidth] = viewBox.split(" ").map(Number);
  const pitch = width / viewBoxWidth;
  const touches = parseCells(cells).map(([x, y], id) => ({
    id,
    x: (x - left) * pitch,
    y: (y - top) * pitch,
  }));

  let detector = canvas;
  while (!detector.props.handlerTags) detector = detector.parent;
  await performAction(() =>
    detector.props.onGestureHandlerTouchEvent({
      nativeEvent: {
        handlerTag: detector.props.handlerTags[0],
        eventType: TOUCH_EVENT_TYPES[type],
        allTouches: touches,
        changedTouches: touches,
      },
    }),
  );
}

export async function drawStroke(cells: string) {
  const pairs = cells.split(" ");
  await fireTouches("down", pairs[0]);
  for (const pair of pairs.slice(1)) await fireTouches("move", pair);
  await fireTouches("up", pairs.at(-1));
}

/** The cells that the canvas shows in `color`, as "x,y" pairs. */
export function readCanvasCells(color = SHADE_COLORS[3]) {
  const paths = within(getCanvas()).UNSAFE_getAllByType(Path);
  return formatPathCells(paths.find((path) => path.props.fill === color)?.props.d ?? "");
}
