import type { Variant } from 'dbus-native';

export type VariantDictionary = Partial<Record<string, Variant>>;

/** @throws Unless `dictionary[name]` has exactly the documented `signature`. */
export function readVariant<Value>(
  dictionary: VariantDictionary | undefined,
  name: string,
  signature: string
): Value {
  const variant = dictionary?.[name];
  if (variant?.signature !== signature) {
    throw new TypeError(
      `${name} must have signature ${signature}, received ${variant?.signature}`
    );
  }
  return variant.value as Value;
}
