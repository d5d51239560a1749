export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. In the browser a half-typed value arrives as text that is neither. */
  value: string | null;
  onChange: (value: string | null) => void;
  refused: boolean;
  testID?: string;
}
