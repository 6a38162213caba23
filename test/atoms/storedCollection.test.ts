import { customBadgesAtom, toyConfigsAtom } from "../../src/atoms/collectionAtoms";
import { serializeEnvelope } from "../../src/core/storage/envelope";
import { DEFAULT_TOY_CONFIGS, setToyEnabled } from "../../src/models/ToyConfig";
import { consumeErrorLogs } from "../helpers/errorLogs";
import { startDevice } from "../helpers/TestDevice";

const KEY = "customBadges";
const STORED_BADGE = { id: "1", text: "STORED", iconId: "chat" };
const NEW_BADGE = { id: "2", text: "NEW", iconId: "chat" };

function startWithStoredText(text, { key = KEY, hasReadError = false } = {}) {
  return startDevice({
    preparePhone({ storage }) {
      storage.entries.set(key, text);
      storage.shouldFailRead = (candidate) => hasReadError && candidate === key;
    },
  });
}

function addBadge(device, badge = NEW_BADGE) {
  return device.engine.store.set(customBadgesAtom, (badges) => [...badges, badge]);
}

function listBadgeTexts(device) {
  return device.engine.store.get(customBadgesAtom).map((badge) => badge.text);
}

function listRecoveryTexts(device) {
  return [...device.phone.storage.entries]
    .filter(([key]) => key.startsWith("recovery/"))
    .map(([, text]) => text);
}

it("loads a saved collection after a restart", async () => {
  const device = await startDevice();
  await addBadge(device);

  await device.restartProcess();

  expect(listBadgeTexts(device)).toEqual(["NEW"]);
});

it("saves concurrent updates in order", async () => {
  const device = await startDevice();
  await Promise.all([addBadge(device, STORED_BADGE), addBadge(device)]);

  await device.restartProcess();

  expect(listBadgeTexts(device)).toEqual(["STORED", "NEW"]);
});

describe.each([
  ["malformed JSON", "{not json"],
  ["data of the wrong type", serializeEnvelope({})],
  ["a newer version", JSON.stringify({ version: 2, data: [STORED_BADGE] })],
])("with %s", (_description, text) => {
  it("starts empty", async () => {
    const device = await startWithStoredText(text);

    expect(listBadgeTexts(device)).toEqual([]);
  });

  it("leaves the value untouched until a write", async () => {
    const device = await startWithStoredText(text);

    expect(device.phone.storage.entries.get(KEY)).toBe(text);
  });

  it("copies the value to one recovery key before overwriting it", async () => {
    const device = await startWithStoredText(text);

    await addBadge(device);
    await addBadge(device);

    expect(listRecoveryTexts(device)).toEqual([text]);
  });
});

describe("with one invalid record", () => {
  const text = serializeEnvelope([{ id: 7 }, STORED_BADGE]);

  it("loads the other records", async () => {
    const device = await startWithStoredText(text);

    expect(listBadgeTexts(device)).toEqual(["STORED"]);
  });

  it("copies the value to a recovery key before overwriting it", async () => {
    const device = await startWithStoredText(text);

    await addBadge(device);

    expect(listRecoveryTexts(device)).toEqual([text]);
  });

  it("does not overwrite the value when the recovery copy fails", async () => {
    const device = await startWithStoredText(text);
    device.phone.storage.shouldFailWrite = (key) => key.startsWith("recovery/");

    await addBadge(device);
    consumeErrorLogs();

    expect(device.phone.storage.entries.get(KEY)).toBe(text);
  });

  it("loads the other toys' settings", async () => {
    const expectedConfigs = setToyEnabled(DEFAULT_TOY_CONFIGS, "pet", false);

    const device = await startWithStoredText(serializeEnvelope({ ...expectedConfigs, clock: 7 }), {
      key: "toyConfigs",
    });

    expect(device.engine.store.get(toyConfigsAtom)).toEqual(expectedConfigs);
  });
});

describe("with a read error", () => {
  const text = serializeEnvelope([STORED_BADGE]);
  let device;

  beforeEach(async () => {
    device = await startWithStoredText(text, { hasReadError: true });
  });

  afterEach(() => {
    consumeErrorLogs();
  });

  it("starts empty", () => {
    expect(listBadgeTexts(device)).toEqual([]);
  });

  it("does not write the key", async () => {
    await addBadge(device);

    expect(device.phone.storage.entries.get(KEY)).toBe(text);
  });

  it("reads again on the next event", async () => {
    device.phone.storage.shouldFailRead = () => false;

    await device.bindToy("clock");

    expect(listBadgeTexts(device)).toEqual(["STORED"]);
  });

  it("applies an update from before the successful read on top of the stored value", async () => {
    await addBadge(device);
    device.phone.storage.shouldFailRead = () => false;
    await device.bindToy("clock");

    await device.restartProcess();

    expect(listBadgeTexts(device)).toEqual(["STORED", "NEW"]);
  });
});

describe("with a write error", () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    device.phone.storage.shouldFailWrite = () => true;
  });

  afterEach(() => {
    consumeErrorLogs();
  });

  it("resolves the update to false", async () => {
    expect(await addBadge(device)).toBe(false);
  });

  it("retains the change in memory", async () => {
    await addBadge(device);

    expect(listBadgeTexts(device)).toEqual(["NEW"]);
  });
});
