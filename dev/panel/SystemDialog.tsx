import { type ReactNode, useEffect, useState } from "react";

import { i18n } from "../../src/core/i18n";
import type { BrowserSystemScreens, SystemScreen } from "../browser/BrowserSystemScreens";
import { BluetoothToggles } from "./alertSections";
import { ButtonRow, type PhoneProps, Toggle, usePolling } from "./controls";
import { PERMISSION_LABELS, PermissionToggles } from "./systemSections";

function DialogFrame({ title, children }: { title: string; children: ReactNode }) {
  return (
    <div className="scrim">
      <section role="dialog" aria-label={title} className="card">
        <small>Android</small>
        <h2>{title}</h2>
        {children}
      </section>
    </div>
  );
}

interface ScreenContentProps extends PhoneProps {
  screen: SystemScreen;
  onClose: () => void;
}

function ScreenContent({ phone, screen, onClose }: ScreenContentProps) {
  const createButton = (label: string, onSelect?: () => void) => ({
    label,
    onClick: () => {
      onClose();
      onSelect?.();
    },
  });

  switch (screen.type) {
    case "permission":
      return (
        <DialogFrame title={`Allow Dotling to use “${PERMISSION_LABELS[screen.name]}”?`}>
          <ButtonRow
            buttons={[
              createButton("Allow", () => screen.resolve("granted")),
              createButton("Deny", () => screen.resolve("denied")),
              createButton("Never ask again", () => screen.resolve("blocked")),
            ]}
          />
        </DialogFrame>
      );
    case "toyPicker":
      return (
        <DialogFrame title={screen.kind === "live" ? "Glyph Toys" : "Always-on Glyph Toy"}>
          <ButtonRow
            buttons={[
              ...screen.toyIds.map((toyId) =>
                createButton(i18n.t(`toys.names.${toyId}`), () => screen.resolve(toyId)),
              ),
              createButton("Cancel", () => screen.resolve(null)),
            ]}
          />
        </DialogFrame>
      );
    case "settings":
      return (
        <DialogFrame title="Settings">
          {screen.page === "app" && <PermissionToggles phone={phone} />}
          {screen.page === "bluetooth" && <BluetoothToggles phone={phone} />}
          {screen.page === "system" && (
            <Toggle
              label="Glyph Interface"
              value={phone.matrix.isAvailable}
              onChange={(value) => phone.matrix.setAvailable(value)}
            />
          )}
          <ButtonRow buttons={[createButton("Back to Dotling")]} />
        </DialogFrame>
      );
  }
}

/** Covers the app with the system screen that it opened, or with a launcher while it is closed. */
export function SystemDialog({ phone, screens }: PhoneProps & { screens: BrowserSystemScreens }) {
  const [screen, setScreen] = useState<SystemScreen | null>(null);
  const forceRender = usePolling();
  useEffect(() => screens.subscribe(setScreen), [screens]);

  return (
    <div onClick={forceRender} onChange={forceRender}>
      {screen && <ScreenContent phone={phone} screen={screen} onClose={() => setScreen(null)} />}
      {!phone.appVisibility.isAppVisible() && (
        <DialogFrame title="Dotling is closed">
          <ButtonRow
            buttons={[
              { label: "Reopen Dotling", onClick: () => phone.appVisibility.setVisible(true) },
            ]}
          />
        </DialogFrame>
      )}
    </div>
  );
}
