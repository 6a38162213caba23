import { useState } from "react";

import type { ResponseMode } from "../fakes/simulateResponse";
import { generateContacts, SAMPLE_CONTACTS } from "../sampleData/contacts";
import { SAMPLE_DEVICES } from "../sampleData/devices";
import { ButtonRow, Choice, type PhoneProps, Section, Toggle } from "./controls";

const CALLERS = [
  ...SAMPLE_CONTACTS.filter((contact) => contact.phoneNumbers.length > 0).map((contact) => ({
    label: contact.displayLabel,
    // The network reports the international form, without punctuation or an extension.
    phoneNumber: contact.phoneNumbers[0]
      .split(",")[0]
      .replace(/[^+\d]/g, "")
      .replace(/^0/, "+44"),
  })),
  { label: "Unknown number", phoneNumber: "+447700900999" },
  { label: "Withheld", phoneNumber: "" },
];

const CONTACT_LISTS = { none: [], sample: SAMPLE_CONTACTS, large: generateContacts(5000) };

/** Applies to the app's next read of the list. */
function ResponseModeChoice({ service }: { service: { responseMode: ResponseMode } }) {
  return (
    <Choice
      labels={{ instant: "Instant", slow: "Slow", failing: "Failing" }}
      value={service.responseMode}
      onChange={(mode) => (service.responseMode = mode)}
    />
  );
}

export function AddressBookSection({ phone: { contacts, appVisibility } }: PhoneProps) {
  const [listName, setListName] = useState<keyof typeof CONTACT_LISTS>("sample");

  function selectList(name: keyof typeof CONTACT_LISTS) {
    setListName(name);
    contacts.contacts = CONTACT_LISTS[name];
    appVisibility.reopenApp();
  }

  return (
    <Section title="Address book">
      <Choice
        labels={{ none: "Empty", sample: "Sample", large: "5,000" }}
        value={listName}
        onChange={selectList}
      />
      <ResponseModeChoice service={contacts} />
    </Section>
  );
}

export function CallSection({ phone: { calls } }: PhoneProps) {
  const [callerLabel, setCallerLabel] = useState("Home");
  const caller = CALLERS.find(({ label }) => label === callerLabel) ?? CALLERS[0];
  const isRinging = calls.ringingCall !== null;
  const idleStatus = calls.isOffHook ? "In a call" : undefined;

  return (
    <Section title="Calls" status={isRinging ? "Ringing" : idleStatus}>
      <label className="field">
        Caller
        <select value={callerLabel} onChange={(event) => setCallerLabel(event.target.value)}>
          {CALLERS.map(({ label }) => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
      <ButtonRow
        buttons={[
          {
            label: "Ring",
            disabled: isRinging,
            onClick: () => calls.startIncomingCall(caller.phoneNumber),
          },
          { label: "Answer", disabled: !isRinging, onClick: () => calls.connectCall() },
          {
            label: calls.isOffHook ? "Hang up" : "Decline",
            disabled: !isRinging && !calls.isOffHook,
            onClick: () => calls.endCall(),
          },
          { label: "Miss", disabled: !isRinging, onClick: () => calls.missCall() },
        ]}
      />
      <ButtonRow
        buttons={[{ label: "View call history", onClick: () => calls.markMissedCallsSeen() }]}
      />
    </Section>
  );
}

export function BluetoothToggles({ phone: { bluetooth, appVisibility } }: PhoneProps) {
  function setEnabled(isEnabled: boolean) {
    bluetooth.isEnabled = isEnabled;
    appVisibility.reopenApp();
  }

  function setPaired(isPaired: boolean) {
    bluetooth.pairedDevices = isPaired ? SAMPLE_DEVICES : [];
    appVisibility.reopenApp();
  }

  return (
    <div>
      <Toggle label="Bluetooth on" value={bluetooth.isEnabled} onChange={setEnabled} />
      <Toggle
        label="Devices paired"
        value={bluetooth.pairedDevices.length > 0}
        onChange={setPaired}
      />
    </div>
  );
}

export function BluetoothSection({ phone }: PhoneProps) {
  const { bluetooth } = phone;
  return (
    <Section title="Bluetooth">
      <BluetoothToggles phone={phone} />
      {bluetooth.pairedDevices.map(({ address, label }) => (
        <div key={address} role="group" aria-label={label} className="field">
          {label}
          <ButtonRow
            buttons={[
              { label: "Connect", onClick: () => bluetooth.connectDevice(address) },
              { label: "Disconnect", onClick: () => bluetooth.disconnectDevice(address) },
            ]}
          />
        </div>
      ))}
      <ResponseModeChoice service={bluetooth} />
    </Section>
  );
}
