/** Removes value when values has it, and appends it otherwise. */
export function toggleValue<T>(values: T[], value: T): T[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
