const MAX_VARINT_LENGTH = 8;

/** Encodes integers within ±2^52 as zigzag base-128 varints. */
export function encodeVarints(values: number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * MAX_VARINT_LENGTH);
  let offset = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    let remainder = value < 0 ? -2 * value - 1 : 2 * value;
    while (remainder >= 128) {
      const lowBits = remainder % 128;
      bytes[offset++] = lowBits + 128;
      remainder = (remainder - lowBits) / 128;
    }
    bytes[offset++] = remainder;
  }
  return bytes.slice(0, offset);
}

export function decodeVarints(bytes: Uint8Array): Float64Array {
  const byteCount = bytes.length;
  const values = new Float64Array(byteCount);
  let valueCount = 0;
  let offset = 0;
  while (offset < byteCount) {
    let byte = bytes[offset++];
    const isNegative = byte & 1;
    let magnitude = (byte & 127) >> 1;
    for (let weight = 64; byte >= 128; weight *= 128) {
      if (offset === byteCount || weight > Number.MAX_SAFE_INTEGER) {
        throw new RangeError(`Unterminated varint at offset ${offset}`);
      }
      byte = bytes[offset++];
      magnitude += (byte & 127) * weight;
    }
    values[valueCount++] = isNegative ? -magnitude - 1 : magnitude;
  }
  return values.subarray(0, valueCount);
}
