export const SERVICE_UUID = 'b7e40001-5c1d-4f6a-9a38-2f0c6d81e5a4';

export const CHARACTERISTIC_UUIDS = {
  /** Read. */
  challenge: 'b7e40002-5c1d-4f6a-9a38-2f0c6d81e5a4',
  /** Write, with or without response. */
  request: 'b7e40003-5c1d-4f6a-9a38-2f0c6d81e5a4',
  /** Read. The value is empty until a response is available. */
  response: 'b7e40004-5c1d-4f6a-9a38-2f0c6d81e5a4',
} as const;

export const MIN_MTU = 23;
export const MAX_MTU = 517;

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

/** The longest characteristic value that fits one ATT packet. */
export function getMaxValueBytes(mtu: number): number {
  if (!Number.isInteger(mtu) || mtu < MIN_MTU) {
    throw new RangeError(
      `mtu must be an integer >= ${MIN_MTU}, received ${mtu}`
    );
  }
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}
