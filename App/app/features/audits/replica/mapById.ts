/** Of values with the same id, the map keeps the position of the first and the value of the last. */
export function mapById<Value extends { id: string }>(values: Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}
