import type { ReactElement } from 'react';

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Checkbox({ label, value, onChange }: InputProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input checked={value} onChange={({ target }) => onChange(target.checked)} type="checkbox" />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: InputProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select
        onChange={({ target }) => onChange(options[target.selectedIndex] ?? value)}
        value={value}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
