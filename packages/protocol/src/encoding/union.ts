import * as packed from 'micro-packed';
import { BYTES, defineStruct, type Codec, type FieldCodecs } from './codec.ts';
import {
  appendExtensions,
  defineExtensions,
  UnsupportedTagError,
  type ExtensionCodecs,
} from './extensions.ts';

export type VariantCodec<Variant> = [
  tag: number,
  fields: FieldCodecs<Omit<Variant, 'type'>>,
  extensions?: ExtensionCodecs<Variant>,
];

export type VariantCodecs<T extends { type: string }> = {
  [Variant in T as Variant['type']]: VariantCodec<Variant>;
};

/** One tag byte, the variant's fields, then its extensions to the end of the input. */
export type UnionCodec<T> = Codec<T> & {
  withoutExtensions: Codec<T>;
  getExtensionCodec: (value: T) => Codec<Partial<T>>;
};

/** No variant has this tag, so it can introduce a list item with extensions. */
const EXTENDED_ITEM_TAG = 0;

/** Decoding throws `UnsupportedTagError` for a tag that no variant has. */
export function defineUnion<T extends { type: string }>(
  variantCodecs: VariantCodecs<T>
): UnionCodec<T> {
  const variants = Object.entries(
    variantCodecs as unknown as Record<string, VariantCodec<T>>
  ).map(([type, [tag, fields, extensions]]) => ({
    type,
    tag,
    fieldCodec: defineStruct<Omit<T, 'type'>>(fields),
    extensionCodec: defineExtensions(extensions),
  }));

  function getVariant({ type }: T): (typeof variants)[number] {
    const variant = variants.find((candidate) => candidate.type === type);
    if (!variant) throw new RangeError(`type "${type}" has no variant`);
    return variant;
  }

  const getExtensionCodec = (value: T): Codec<Partial<T>> =>
    getVariant(value).extensionCodec;

  const withoutExtensions = packed.wrap({
    encodeStream(writer, value: T) {
      const { tag, fieldCodec } = getVariant(value);
      writer.byte(tag);
      fieldCodec.encodeStream(writer, value);
    },
    decodeStream(reader) {
      const tag = reader.byte();
      const variant = variants.find((candidate) => candidate.tag === tag);
      if (!variant) throw new UnsupportedTagError(`tag ${tag} is unknown`);
      const fields = variant.fieldCodec.decodeStream(reader);
      return { type: variant.type, ...fields } as T;
    },
  });

  return {
    ...appendExtensions(withoutExtensions, getExtensionCodec),
    withoutExtensions,
    getExtensionCodec,
  };
}

/**
 * A union value that other bytes follow. With extensions it is encoded as
 * `EXTENDED_ITEM_TAG`, its tag and fields, then the extensions as `bytes`.
 */
export function defineListItem<T>({
  withoutExtensions,
  getExtensionCodec,
}: UnionCodec<T>): Codec<T> {
  return packed.wrap({
    encodeStream(writer, value: T) {
      const extensions = getExtensionCodec(value).encode(value);
      if (extensions.length > 0) writer.byte(EXTENDED_ITEM_TAG);
      withoutExtensions.encodeStream(writer, value);
      if (extensions.length > 0) BYTES.encodeStream(writer, extensions);
    },
    decodeStream(reader) {
      if (reader.byte(true) !== EXTENDED_ITEM_TAG) {
        return withoutExtensions.decodeStream(reader);
      }
      reader.byte();
      const value = withoutExtensions.decodeStream(reader);
      const extensions = BYTES.decodeStream(reader);
      if (extensions.length === 0) {
        throw new RangeError('an extended list item must have an extension');
      }
      return { ...value, ...getExtensionCodec(value).decode(extensions) };
    },
  });
}
