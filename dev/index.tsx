import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { startEngine } from "../src/app/startEngine";
import { PERMISSION_NAMES } from "../src/models/Permission";
import { BrowserFiles } from "./browser/BrowserFiles";
import { BrowserGradient } from "./browser/BrowserGradient";
import { BrowserSystemScreens } from "./browser/BrowserSystemScreens";
import {
  consumeSampleFlag,
  getDevice,
  hasAccelerometer,
  MODELS_BY_DEVICE,
  reloadPage,
} from "./browser/pageOptions";
import { persistPermissions } from "./browser/persistPermissions";
import { createFakePhone } from "./fakes/createFakePhone";
import { DevicePanel } from "./panel/DevicePanel";
import { SystemDialog } from "./panel/SystemDialog";
import { writeSampleData } from "./sampleData/writeSampleData";

const NATIVE_COMPONENTS = { Gradient: BrowserGradient };

function createRootById(ownerDocument: Document, id: string) {
  const element = ownerDocument.getElementById(id);
  if (!element) throw new Error(`The page has no element with id "${id}"`);
  return createRoot(element);
}

async function startPreview(): Promise<void> {
  const screens = new BrowserSystemScreens();
  const phone = createFakePhone(MODELS_BY_DEVICE[getDevice()], screens);
  const storage = createAsyncStorage("dotling");
  const files = new BrowserFiles();
  persistPermissions(phone.permissions);
  phone.appVisibility.setVisible(true);
  phone.sensors.isPresent = hasAccelerometer();
  phone.audio.source = "music";

  if (consumeSampleFlag()) {
    await writeSampleData(storage);
    for (const name of PERMISSION_NAMES) phone.permissions.setGranted(name, true);
    if (getDevice() !== "preview") phone.toyHost.bindNextToy();
  }

  async function reinstallApp() {
    await storage.clear();
    phone.permissions.grantedNames.clear();
    reloadPage();
  }

  const engine = startEngine({ ...phone, storage, files, imageDecoder: files });
  createRootById(document, "app").render(
    <App engine={engine} nativeComponents={NATIVE_COMPONENTS} />,
  );

  const page = window.parent.document;
  createRootById(page, "system-dialog").render(<SystemDialog phone={phone} screens={screens} />);
  createRootById(page, "panel").render(
    <DevicePanel phone={phone} files={files} onReinstall={reinstallApp} />,
  );
}

startPreview();
