import { useAtomValue } from "jotai";
import { useState } from "react";
import { TimePicker } from "react-native-paper-dates";

import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import type { TimeOfDay } from "../logic/timeOfDay";

/** Two digits of this size fit the picker's fixed-size fields at 130% font scale. */
const INPUT_FONT_SIZE = 44;

interface TimeDialProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeDial({ time, onChange }: TimeDialProps) {
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [focusedField, setFocusedField] = useState<keyof TimeOfDay>("hours");

  return (
    <TimePicker
      inputType="picker"
      inputFontSize={INPUT_FONT_SIZE}
      use24HourClock={uses24HourClock}
      focused={focusedField}
      hours={time.hours}
      minutes={time.minutes}
      onFocusInput={setFocusedField}
      onChange={({ hours, minutes, focused = focusedField }) => {
        // A hardware keyboard can type "24" or ".5" into the picker's fields.
        onChange({ hours: Math.floor(hours) % 24, minutes: Math.floor(minutes) });
        setFocusedField(focused);
      }}
    />
  );
}
