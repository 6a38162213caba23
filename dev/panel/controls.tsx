import { type ReactNode, useEffect, useReducer } from "react";

import type { FakePhone } from "../fakes/createFakePhone";

const POLL_INTERVAL_MS = 250;

export interface PhoneProps {
  phone: FakePhone;
}

/** The fakes are plain mutable objects, so their views poll. Returns a function that renders now. */
export function usePolling(): () => void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return forceRender;
}

export function Section({
  title,
  status,
  children,
}: {
  title: string;
  status?: string;
  children: ReactNode;
}) {
  return (
    <section aria-label={title} className="card">
      <h2>
        {title}
        <output>{status}</output>
      </h2>
      {children}
    </section>
  );
}

interface ButtonProps {
  label: string;
  disabled?: boolean;
  onClick: () => void;
}

export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <div className="row">
      {buttons.map(({ label, disabled, onClick }) => (
        <button key={label} type="button" disabled={disabled} onClick={() => onClick()}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface ChoiceProps<Value extends string> {
  labels: Record<Value, string>;
  value: Value | undefined;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  labels,
  value,
  disabled,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="row">
      {(Object.keys(labels) as Value[]).map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          disabled={disabled}
          onClick={() => onChange(option)}
        >
          {labels[option]}
        </button>
      ))}
    </div>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface RangeProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Range({ label, onChange, ...inputProps }: RangeProps) {
  return (
    <label className="field">
      {label}
      <input
        type="range"
        onChange={(event) => onChange(event.target.valueAsNumber)}
        {...inputProps}
      />
    </label>
  );
}
