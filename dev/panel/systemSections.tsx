import { formatTimeOfDay } from "../../src/core/i18n/formatTime";
import { PERMISSION_NAMES, type PermissionName } from "../../src/models/Permission";
import { getDevice, reloadPage } from "../browser/pageOptions";
import { ButtonRow, Choice, type PhoneProps, Section, Toggle } from "./controls";

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: "Location",
  microphone: "Microphone",
  contacts: "Contacts",
  phoneState: "Phone",
  callLog: "Call logs",
  bluetooth: "Nearby devices",
  exactAlarm: "Alarms and reminders",
};

const TIME_STEPS_MS = { "+30 s": 30_000, "+1 min": 60_000, "+5 min": 300_000, "+1 h": 3_600_000 };

export function PermissionToggles({ phone: { permissions, appVisibility } }: PhoneProps) {
  function setGranted(name: PermissionName, isGranted: boolean) {
    permissions.setGranted(name, isGranted);
    appVisibility.reopenApp();
  }

  return (
    <div>
      {PERMISSION_NAMES.map((name) => (
        <Toggle
          key={name}
          label={PERMISSION_LABELS[name]}
          value={permissions.grantedNames.has(name)}
          onChange={(isGranted) => setGranted(name, isGranted)}
        />
      ))}
    </div>
  );
}

export function ModelSection() {
  return (
    <Section title="Phone model">
      <Choice
        labels={{ full: "Phone (3)", alwaysOn: "(4a) Pro", preview: "Other" }}
        value={getDevice()}
        onChange={(device) => reloadPage({ device })}
      />
    </Section>
  );
}

export function TimeSection({ phone: { scheduler, systemInfo, toyHost } }: PhoneProps) {
  function skipTime(durationMs: number) {
    scheduler.skipTime(durationMs);
    if (toyHost.isAlwaysOn && toyHost.boundToyId) toyHost.sendTick();
  }

  function setClockFormat(is24HourClock: boolean) {
    systemInfo.is24HourClock = is24HourClock;
    scheduler.shiftClock(0);
  }

  return (
    <Section title="Time" status={formatTimeOfDay(scheduler.getTimeMs(), systemInfo.is24HourClock)}>
      <ButtonRow
        buttons={Object.entries(TIME_STEPS_MS).map(([label, durationMs]) => ({
          label,
          onClick: () => skipTime(durationMs),
        }))}
      />
      <Toggle label="24-hour clock" value={systemInfo.is24HourClock} onChange={setClockFormat} />
    </Section>
  );
}

export function SystemSection({ phone }: PhoneProps) {
  const { appVisibility, lockScreen, matrix, toyHost, vibrator } = phone;
  return (
    <Section
      title="System"
      status={vibrator.vibrationCount > 0 ? `Vibrated ${vibrator.vibrationCount}×` : undefined}
    >
      <div>
        <Toggle
          label="App open"
          value={appVisibility.isAppVisible()}
          onChange={(value) => appVisibility.setVisible(value)}
        />
        <Toggle
          label="Unlocked"
          value={!lockScreen.isLocked}
          onChange={(value) => lockScreen.setLocked(!value)}
        />
        <Toggle
          label="Matrix service answers"
          value={matrix.isAvailable}
          onChange={(value) => matrix.setAvailable(value)}
        />
        <Toggle
          label="Has a toy picker"
          value={toyHost.hasToyPicker}
          onChange={(value) => (toyHost.hasToyPicker = value)}
        />
      </div>
    </Section>
  );
}
