// A document or message may end with extensions, each a `u8` tag, a `u16`
// length and a value, in ascending tag order. Tags are local to their document
// or message. A decoder skips an unknown tag unless it has `CRITICAL_FLAG`.
import * as packed from 'micro-packed';
import { areBytesEqual } from './bytes.ts';
import { BYTES, defineStruct, type Codec, type FieldCodecs } from './codec.ts';

type Extension<Value> = [tag: number, codec: Codec<Value>];

/** One extension per optional property. */
export type ExtensionCodecs<T> = {
  [Key in keyof T as undefined extends T[Key] ? Key : never]-?: Extension<
    Exclude<T[Key], undefined>
  >;
};

const CRITICAL_FLAG = 0x80;

/** An extension with an empty value: present means true. */
export const FLAG: Codec<boolean> = packed.constant(true);

/** An extension's `u32` without leading zero bytes, so zero is the empty value. */
export const COMPACT_UINT: Codec<number> = packed.int(
  4,
  false,
  false,
  false,
  true
);

/** Well-formed input that has an unknown union tag or critical extension. */
export class UnsupportedTagError extends Error {
  override name = 'UnsupportedTagError';
}

/** A default value is encoded by omitting its extension. */
function isDefaultValue(value: unknown): boolean {
  return (
    value === undefined ||
    value === false ||
    (Array.isArray(value) && value.length === 0)
  );
}

function decodeValue(
  [tag, codec]: Extension<unknown>,
  bytes: Uint8Array
): unknown {
  const value = codec.decode(bytes);
  // A set with only unknown members also decodes as empty, but from other bytes.
  if (isDefaultValue(value) && areBytesEqual(bytes, codec.encode(value))) {
    throw new RangeError(`extension ${tag} encodes its default value`);
  }
  return value;
}

/** Encodes the optional properties of `T`. It reads to the end of the input. */
export function defineExtensions<T>(
  extensions: ExtensionCodecs<T> | undefined
): Codec<Partial<T>> {
  const entries = Object.entries<Extension<unknown>>(
    (extensions ?? {}) as Record<string, Extension<unknown>>
  ).sort(([, [firstTag]], [, [secondTag]]) => firstTag - secondTag);

  return packed.wrap<Partial<T>>({
    encodeStream(writer, values: Record<string, unknown>) {
      for (const [name, [tag, codec]] of entries) {
        if (isDefaultValue(values[name])) continue;
        writer.byte(tag);
        BYTES.encodeStream(writer, codec.encode(values[name]));
      }
    },
    decodeStream(reader) {
      const values: Record<string, unknown> = {};
      let previousTag = 0;
      while (!reader.isEnd()) {
        const tag = reader.byte();
        const bytes = BYTES.decodeStream(reader);
        if (tag <= previousTag) {
          throw new RangeError(
            `extension tag must exceed ${previousTag}, received ${tag}`
          );
        }
        previousTag = tag;
        const entry = entries.find(([, [knownTag]]) => knownTag === tag);
        if (entry) {
          values[entry[0]] = decodeValue(entry[1], bytes);
        } else if (tag & CRITICAL_FLAG) {
          throw new UnsupportedTagError(`critical extension ${tag} is unknown`);
        }
      }
      return values as Partial<T>;
    },
  });
}

/** `fields`, then `extensions`. It reads to the end of the input. */
export function defineExtensible<T>(
  fields: FieldCodecs<T>,
  extensions?: ExtensionCodecs<T>
): Codec<T> {
  const extensionCodec = defineExtensions(extensions);
  return appendExtensions(defineStruct<T>(fields), () => extensionCodec);
}

export function appendExtensions<T>(
  fieldCodec: Codec<T>,
  getExtensionCodec: (value: T) => Codec<Partial<T>>
): Codec<T> {
  return packed.wrap({
    encodeStream(writer, value: T) {
      fieldCodec.encodeStream(writer, value);
      getExtensionCodec(value).encodeStream(writer, value);
    },
    decodeStream(reader) {
      const value = fieldCodec.decodeStream(reader);
      return { ...value, ...getExtensionCodec(value).decodeStream(reader) };
    },
  });
}

/** @throws If `bytes` is malformed. */
export function decodeIfSupported<T>(
  codec: Codec<T>,
  bytes: Uint8Array
): T | 'unsupported' {
  try {
    return codec.decode(bytes);
  } catch (error) {
    if (error instanceof UnsupportedTagError) return 'unsupported';
    throw error;
  }
}
