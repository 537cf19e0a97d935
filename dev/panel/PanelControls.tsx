import type { ReactElement, ReactNode } from "react";

type PanelSectionProps = { title: string; children: ReactNode };

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type PanelButtonProps = { label: string; onClick: () => void };

export function PanelButton({ label, onClick }: PanelButtonProps): ReactElement {
  return (
    <button type="button" onClick={() => onClick()}>
      {label}
    </button>
  );
}

type PanelSelectProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PanelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

type PanelCheckboxProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function PanelCheckbox({ label, value, onChange }: PanelCheckboxProps): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}
