import { type ReactElement, useState } from "react";

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  /** Each value's label. */
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

export const SelectField = <Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): ReactElement => (
  <label>
    {label}
    <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const CheckboxField = ({ label, isChecked, onChange }: CheckboxFieldProps): ReactElement => (
  <label>
    {label}
    <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
  </label>
);

interface TextActionProps {
  label: string;
  actionLabel: string;
  initialText: string;
  onSubmit: (text: string) => void;
}

export const TextAction = ({ label, actionLabel, initialText, onSubmit }: TextActionProps): ReactElement => {
  const [text, setText] = useState(initialText);
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <input
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button>{actionLabel}</button>
    </form>
  );
};
