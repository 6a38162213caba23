import { ATTITUDES, type FakeSensors } from "../fakes/FakeSensors";
import { ButtonRow, Choice, type PhoneProps, Range, Section, Toggle } from "./controls";

type AttitudeName = keyof typeof ATTITUDES;

const ATTITUDE_LABELS: Record<AttitudeName, string> = {
  up: "Upright",
  down: "Upside down",
  side: "On its side",
  faceUp: "Face-up",
  faceDown: "Face-down",
};

/** Long enough for the motion detector to settle on the flat pose. */
const PICK_UP_DELAY_MS = 800;

function findAttitudeName({ targetAttitude }: FakeSensors): AttitudeName | undefined {
  return (Object.keys(ATTITUDES) as AttitudeName[]).find((name) => {
    const { roll, pitch } = { ...targetAttitude, ...ATTITUDES[name] };
    return roll === targetAttitude.roll && pitch === targetAttitude.pitch;
  });
}

export function MotionSection({ phone: { sensors } }: PhoneProps) {
  function pickUpPhone() {
    if (sensors.targetAttitude.pitch === 0) sensors.rotatePhone(ATTITUDES.faceUp, 0);
    setTimeout(() => sensors.rotatePhone(ATTITUDES.up), PICK_UP_DELAY_MS);
  }

  const isInverted = Math.abs(sensors.targetAttitude.roll) > 90;
  return (
    <Section title="Motion">
      <Choice
        labels={ATTITUDE_LABELS}
        value={findAttitudeName(sensors)}
        onChange={(name) => sensors.rotatePhone(ATTITUDES[name])}
      />
      <Range
        label="Tilt"
        min={-180}
        max={180}
        value={sensors.targetAttitude.roll}
        onChange={(roll) => sensors.rotatePhone({ roll, pitch: 0 }, 0)}
      />
      <ButtonRow
        buttons={[
          {
            label: "Flip",
            onClick: () => sensors.rotatePhone(isInverted ? ATTITUDES.up : ATTITUDES.down),
          },
          { label: "Shake", onClick: () => sensors.shakePhone() },
          { label: "Pick up", onClick: pickUpPhone },
        ]}
      />
    </Section>
  );
}

export function BatterySection({ phone: { power } }: PhoneProps) {
  const { level, isPlugged } = power.status;
  return (
    <Section title="Battery" status={`${level}%`}>
      <Range
        label="Level"
        min={0}
        max={100}
        value={level}
        onChange={(value) => power.updateStatus({ level: value })}
      />
      <Toggle
        label="Plugged in"
        value={isPlugged}
        onChange={(value) => power.updateStatus({ isPlugged: value })}
      />
      <ButtonRow
        buttons={[
          {
            label: "Charge 1%",
            disabled: level === 100,
            onClick: () => power.updateStatus({ level: level + 1 }),
          },
        ]}
      />
    </Section>
  );
}

export function AudioSection({ phone: { audio } }: PhoneProps) {
  return (
    <Section title="Audio">
      <Choice
        labels={{ silence: "Silence", sweep: "Sine sweep", music: "Beat" }}
        value={audio.source}
        onChange={(source) => (audio.source = source)}
      />
    </Section>
  );
}
