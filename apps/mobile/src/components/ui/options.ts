export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleSelectProps<Value, Item = Option<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (Item & Option<Value>)[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
