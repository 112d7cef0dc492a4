/** A little-endian integer that stores `value * scale`, rounded. */
export interface IntegerFormat {
  byteCount: number;
  scale: number;
  minimum: number;
  maximum: number;
}

export interface Struct<Name extends string> {
  byteCount: number;
  /** Appends `values` to `bytes`. Throws `RangeError` when a value does not fit. */
  write(bytes: number[], values: Record<Name, number>): void;
  read(bytes: ArrayLike<number>, offset: number): Record<Name, number>;
}

export function defineUnsigned(byteCount: number, scale = 1): IntegerFormat {
  return { byteCount, scale, minimum: 0, maximum: 256 ** byteCount - 1 };
}

export function defineSigned(byteCount: number, scale = 1): IntegerFormat {
  const halfRange = 256 ** byteCount / 2;
  return { byteCount, scale, minimum: -halfRange, maximum: halfRange - 1 };
}

/** Defines a packed sequence of integers, in the key order of `formats`. */
export function defineStruct<Name extends string>(
  formats: Record<Name, IntegerFormat>,
): Struct<Name> {
  const fields = (Object.keys(formats) as Name[]).map(name => ({
    name,
    ...formats[name],
  }));

  return {
    byteCount: fields.reduce((sum, field) => sum + field.byteCount, 0),
    write(bytes, values) {
      for (const { name, byteCount, scale, minimum, maximum } of fields) {
        let integer = Math.round(values[name] * scale);
        if (!(integer >= minimum && integer <= maximum)) {
          throw new RangeError(
            `${name} must be within ${minimum / scale}..${maximum / scale}`,
          );
        }
        for (let index = 0; index < byteCount; index += 1) {
          bytes.push(integer & 0xff);
          integer = Math.floor(integer / 256);
        }
      }
    },
    read(bytes, offset) {
      const values = {} as Record<Name, number>;
      let fieldOffset = offset;
      for (const { name, byteCount, scale, minimum, maximum } of fields) {
        let integer = 0;
        for (let index = byteCount - 1; index >= 0; index -= 1) {
          integer = integer * 256 + bytes[fieldOffset + index];
        }
        values[name] =
          (integer > maximum ? integer + 2 * minimum : integer) / scale;
        fieldOffset += byteCount;
      }
      return values;
    },
  };
}
