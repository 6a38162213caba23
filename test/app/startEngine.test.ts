import { encodeClip } from "../../src/core/matrix/encodeClip";
import { renderGaugeStill } from "../../src/features/charge/logic/chargeFrames";
import { startDevice } from "../helpers/TestDevice";

describe.each([
  { model: "phone3", size: 25, isAlwaysOn: false },
  { model: "phone3", size: 25, isAlwaysOn: true },
  { model: "phone4aPro", size: 13, isAlwaysOn: true },
])("with no React tree, on $model with isAlwaysOn $isAlwaysOn", ({ model, size, isAlwaysOn }) => {
  let device;

  beforeEach(async () => {
    device = await startDevice({ model });
    await device.bindToy("clock", { isAlwaysOn });
  });

  it("sends Clock at the size of the matrix", () => {
    expect(device.phone.matrix.getCurrentFrame()).toHaveLength(size * size);
  });

  it("sends Clock as a single frame only in always-on mode", () => {
    expect(device.phone.matrix.output.clip.frames.length === 1).toBe(isAlwaysOn);
  });

  it("replaces Clock with the battery gauge when Charge is bound", async () => {
    const expectedClip = encodeClip(renderGaugeStill({ style: "sprout", size, level: 72 }, false));

    await device.bindToy("charge", { isAlwaysOn });

    expect(device.phone.matrix.output.clip).toEqual(expectedClip);
  });
});
