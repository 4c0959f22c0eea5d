import { useSyncExternalStore, type CSSProperties, type ReactNode } from 'react';

import type { ObservableState } from '../observableState';

type FieldProps<State> = { label: string; state: ObservableState<State>; field: keyof State };

function useField<State>({ state, field }: FieldProps<State>) {
  const value = useSyncExternalStore(state.subscribe, () => state.get()[field]);
  const setValue = (nextValue: unknown) => state.update({ [field]: nextValue } as Partial<State>);
  return [value, setValue] as const;
}

export function ControlRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <label style={rowStyle}>
      {label}
      {children}
    </label>
  );
}

export function Toggle<State>(props: FieldProps<State>) {
  const [value, setValue] = useField(props);
  return (
    <ControlRow label={props.label}>
      <input type="checkbox" checked={value === true} onChange={() => setValue(value !== true)} />
    </ControlRow>
  );
}

export function Slider<State>(
  props: FieldProps<State> & { min: number; max: number; step?: number },
) {
  const [value, setValue] = useField(props);
  const { label, min, max, step } = props;
  return (
    <ControlRow label={`${label}: ${Number(value)}`}>
      <input
        type="range"
        {...{ min, max, step }}
        value={Number(value)}
        onChange={({ target }) => setValue(target.valueAsNumber)}
      />
    </ControlRow>
  );
}

type DropdownProps = {
  label: string;
  value: string;
  options: readonly string[];
  onChange: (value: string) => void;
};

export function Dropdown({ label, value, options, onChange }: DropdownProps) {
  return (
    <ControlRow label={label}>
      <select value={value} onChange={({ target }) => onChange(target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </ControlRow>
  );
}

export function Choice<State>(props: FieldProps<State> & { options: readonly string[] }) {
  const [value, setValue] = useField(props);
  return <Dropdown {...props} value={String(value)} onChange={setValue} />;
}

export function ControlGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset style={groupStyle}>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

const rowStyle: CSSProperties = {
  display: 'flex',
  justifyContent: 'space-between',
  alignItems: 'center',
  minHeight: 26,
};

const groupStyle: CSSProperties = {
  margin: '0 0 8px',
  border: '1px solid #535E6E',
  borderRadius: 8,
};
