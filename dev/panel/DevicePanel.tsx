import { useState } from "react";

import { reloadPage } from "../browser/pageOptions";
import type { FakeFiles } from "../fakes/FakeFiles";
import { AddressBookSection, BluetoothSection, CallSection } from "./alertSections";
import { ButtonRow, type PhoneProps, Section, usePolling } from "./controls";
import { RearSection } from "./RearSection";
import { AudioSection, BatterySection, MotionSection } from "./sensorSections";
import { ModelSection, PermissionToggles, SystemSection, TimeSection } from "./systemSections";

interface DevicePanelProps extends PhoneProps {
  files: FakeFiles;
  onReinstall: () => void;
}

/** The phone's side of every fake service. At phone width it is a drawer behind an edge tab. */
export function DevicePanel({ phone, files, onReinstall }: DevicePanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const forceRender = usePolling();

  async function shareFileToApp() {
    const file = await files.pickFile();
    if (!file) return;
    phone.appVisibility.setVisible(true);
    files.receiveFile(file);
  }

  return (
    <>
      <button
        type="button"
        className="edge-tab"
        aria-label="Device panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <aside
        aria-label="Device panel"
        data-open={isOpen}
        onClick={forceRender}
        onChange={forceRender}
      >
        <div className="pinned">
          <RearSection phone={phone} />
          <ModelSection />
          <Section title="Data">
            <ButtonRow
              buttons={[
                { label: "Load sample data", onClick: () => reloadPage({ sample: "1" }) },
                { label: "Fresh install", onClick: onReinstall },
                { label: "Share a file to Dotling", onClick: shareFileToApp },
              ]}
            />
          </Section>
        </div>
        <div className="sections">
          <BatterySection phone={phone} />
          <MotionSection phone={phone} />
          <AudioSection phone={phone} />
          <TimeSection phone={phone} />
          <CallSection phone={phone} />
          <AddressBookSection phone={phone} />
          <BluetoothSection phone={phone} />
          <SystemSection phone={phone} />
          <Section title="Permissions">
            <PermissionToggles phone={phone} />
          </Section>
        </div>
      </aside>
    </>
  );
}
