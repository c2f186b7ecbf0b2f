export interface SliderProps {
  label: string;
  /** From 0 to 100. */
  value: number;
  spokenValue: string;
  onChange: (value: number) => void;
}
