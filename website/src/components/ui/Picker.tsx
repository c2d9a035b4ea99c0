import styles from './Picker.module.css';

interface PickerProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Picker<Value extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: PickerProps<Value>) {
  return (
    <label className={styles.picker}>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option} value={option}>
            {nameOf(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
