import { i18n } from "../../src/core/i18n";
import type { FakePhone } from "../fakes/createFakePhone";
import { ButtonRow, Choice, type PhoneProps, Section } from "./controls";
import { RearMatrix } from "./RearMatrix";

function describeOutput({ matrix, toyHost }: FakePhone): string {
  if (matrix.getPhoneModel() === "other") return "This phone has no matrix";
  if (!matrix.isAvailable) return "The matrix service is down";
  if (matrix.output?.layer.kind === "overlay") return "Overlay";
  return toyHost.boundToyId ? i18n.t(`toys.names.${toyHost.boundToyId}`) : "Off";
}

export function RearSection({ phone }: PhoneProps) {
  const { matrix, toyHost } = phone;
  const model = matrix.getPhoneModel();
  const isBound = toyHost.boundToyId !== null;
  const hasButtonEvents = isBound && !toyHost.isAlwaysOn;

  function touchButton() {
    toyHost.sendEvent("touchDown");
    toyHost.sendEvent("touchUp");
  }

  return (
    <Section title="The back" status={describeOutput(phone)}>
      {model !== "other" && (
        <>
          <div className="rear">
            <RearMatrix matrix={matrix} />
            {!isBound && !matrix.output && (
              <button type="button" className="primary" onClick={() => toyHost.bindNextToy()}>
                Wake a toy
              </button>
            )}
          </div>
          <ButtonRow
            buttons={[
              {
                label: model === "phone3" ? "Press" : "Next toy",
                onClick: () => toyHost.bindNextToy(),
              },
              {
                label: "Long press",
                disabled: !hasButtonEvents,
                onClick: () => toyHost.sendEvent("longPress"),
              },
              { label: "Touch", disabled: !hasButtonEvents, onClick: touchButton },
              { label: "Time out", disabled: !isBound, onClick: () => toyHost.unbindToy() },
            ]}
          />
          <Choice
            labels={{ live: "Live", alwaysOn: "Always-on" }}
            value={toyHost.isAlwaysOn ? "alwaysOn" : "live"}
            disabled={model === "phone4aPro"}
            onChange={(mode) => toyHost.setAlwaysOn(mode === "alwaysOn")}
          />
        </>
      )}
    </Section>
  );
}
