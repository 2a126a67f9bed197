import type { ReactElement } from 'react';

type SelectFieldProps<Value extends string> = {
  label: string;
  value: NoInfer<Value>;
  optionLabels: Record<Value, string>;
  onChange: (value: NoInfer<Value>) => void;
};

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label className="field">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
