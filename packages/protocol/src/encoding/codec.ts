import * as packed from 'micro-packed';
import { NONCE_BYTES, PROTOCOL_VERSION } from '../limits.ts';
import { formatUuid, parseUuid, UUID_BYTES } from './bytes.ts';

/** A canonical binary encoding: each value has exactly one byte sequence. */
export type Codec<T> = packed.CoderType<T>;

/** One codec per required property. An optional property is an extension. */
export type FieldCodecs<T> = {
  [Key in keyof T as undefined extends T[Key] ? never : Key]: Codec<T[Key]>;
};

export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;

export const BOOLEAN: Codec<boolean> = packed.bool;
export const UINT8: Codec<number> = packed.U8;
export const UINT16: Codec<number> = packed.U16BE;
export const INT16: Codec<number> = packed.I16BE;
export const UINT32: Codec<number> = packed.U32BE;
export const TIME_MS: Codec<number> = packed.int(6);
export const TEXT: Codec<string> = packed.string(UINT8);
export const BYTES: Codec<Uint8Array> = packed.bytes(UINT16);
export const REMAINING_BYTES: Codec<Uint8Array> = packed.bytes(null);
export const NONCE: Codec<Uint8Array> = packed.bytes(NONCE_BYTES);
export const KEY: Codec<Uint8Array> = packed.bytes(KEY_BYTES);
export const SHA256: Codec<Uint8Array> = packed.bytes(32);
export const SIGNATURE: Codec<Uint8Array> = packed.bytes(SIGNATURE_BYTES);
export const UUID: Codec<string> = packed.apply(packed.bytes(UUID_BYTES), {
  encode: formatUuid,
  decode: parseUuid,
});

/** Fields are encoded in declaration order. */
export function defineStruct<T>(fields: FieldCodecs<T>): Codec<T> {
  return packed.struct(fields as never) as unknown as Codec<T>;
}

/**
 * The wire value is the index in `values`, so append and never reorder. An
 * index past the end decodes as `fallback`, or is refused if there is none.
 */
export function defineEnum<T extends string>(
  values: readonly T[],
  fallback?: NoInfer<T>
): Codec<T> {
  return packed.apply(UINT8, {
    encode(index) {
      const value = values[index] ?? fallback;
      if (value !== undefined) return value;
      throw new RangeError(
        `index must be below ${values.length}, received ${index}`
      );
    },
    decode: (value: T) => values.indexOf(value),
  });
}

/** A `u32` in which bit `i` stands for `values[i]`. Other bits are ignored. */
export function defineSet<T extends string>(values: readonly T[]): Codec<T[]> {
  return packed.apply(UINT32, {
    encode: (bits) => values.filter((_, index) => (bits >>> index) & 1),
    decode: (members: T[]) =>
      values.reduce(
        (bits, value, index) =>
          members.includes(value) ? bits + 2 ** index : bits,
        0
      ),
  });
}

export function defineList<T>(item: Codec<T>): Codec<T[]> {
  return packed.array(UINT16, item);
}

export function defineNullable<T>(inner: Codec<T>): Codec<T | null> {
  return packed.apply(packed.optional(BOOLEAN, inner), {
    encode: (value) => value ?? null,
    decode: (value: T | null) => value ?? undefined,
  });
}

/** Prefixes the protocol version, and refuses any other version. */
export function defineVersioned<T>(inner: Codec<T>): Codec<T> {
  const version = packed.magic(UINT8, PROTOCOL_VERSION);
  return packed.wrap({
    encodeStream(writer, value: T) {
      version.encodeStream(writer, undefined);
      inner.encodeStream(writer, value);
    },
    decodeStream(reader) {
      version.decodeStream(reader);
      return inner.decodeStream(reader);
    },
  });
}

/** Returns null for malformed input. The result shares no memory with `bytes`. */
export function decodeOrNull<T>(codec: Codec<T>, bytes: Uint8Array): T | null {
  try {
    return codec.decode(new Uint8Array(bytes));
  } catch {
    return null;
  }
}
