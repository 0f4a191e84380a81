export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
