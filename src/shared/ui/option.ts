export type Option<Value> = { value: Value; label: string; description?: string };

export type ChoiceProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};
