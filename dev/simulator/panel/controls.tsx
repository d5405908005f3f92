import type { PropsWithChildren, ReactNode } from 'react';

// The controls need no keyboard focus, which the app traps while one of its dialogs is open.

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ControlRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <div role="group" aria-label={label} className="control-row">
      <span className="control-label">{label}</span>
      <div className="controls">{children}</div>
    </div>
  );
}

interface ToggleButtonProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleButton({ label, isOn, onChange }: ToggleButtonProps): ReactNode {
  return (
    <button aria-pressed={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <ControlRow label={label}>
      {options.map((option) => (
        <ToggleButton
          key={option.label}
          label={option.label}
          isOn={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </ControlRow>
  );
}

interface RangeRowProps {
  label: string;
  value: number;
  max: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function RangeRow({ label, value, max, valueText, onChange }: RangeRowProps): ReactNode {
  return (
    <ControlRow label={label}>
      <input
        type="range"
        aria-label={label}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <span className="range-value">{valueText}</span>
    </ControlRow>
  );
}
