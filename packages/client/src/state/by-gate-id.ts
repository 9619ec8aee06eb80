export type ByGateId<Value> = Readonly<Record<string, Value>>;

export function filterByGateId<Value>(
  values: ByGateId<Value>,
  isKept: (gateId: string, value: Value) => boolean
): ByGateId<Value> {
  return Object.fromEntries(
    Object.entries(values).filter(([gateId, value]) => isKept(gateId, value))
  );
}

/** Returns a copy of `values`. A null `value` removes the entry. */
export function replaceEntry<Value>(
  values: ByGateId<Value>,
  gateId: string,
  value: NoInfer<Value> | null
): ByGateId<Value> {
  return value === null
    ? filterByGateId(values, (id) => id !== gateId)
    : { ...values, [gateId]: value };
}
