export const ShapeType = { polyline: 3, polygon: 5, polygonZ: 15 };

const SHP_HEADER_SIZE = 100;
const DBF_HEADER_SIZE = 65;
const DBF_VALUE_SIZE = 20;

/** The parts of one shape, each a list of `[x, y]`. */
type Shape = number[][][];

function buildShapeRecord(
  shapeType: number,
  parts: Shape,
  index: number,
): Buffer {
  const tuples = parts.flat();
  const partOffsets = parts.map(
    (_, partIndex) => parts.slice(0, partIndex).flat().length,
  );
  const record = Buffer.concat([
    Buffer.alloc(44),
    Buffer.from(
      Int32Array.of(parts.length, tuples.length, ...partOffsets).buffer,
    ),
    Buffer.from(Float64Array.from(tuples.flat()).buffer),
  ]);
  record.writeInt32BE(index + 1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(shapeType, 8);
  return record;
}

export function buildShp(shapeType: number, shapes: Shape[]): Buffer {
  const bytes = Buffer.concat([
    Buffer.alloc(SHP_HEADER_SIZE),
    ...shapes.map((parts, index) => buildShapeRecord(shapeType, parts, index)),
  ]);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(shapeType, 32);
  return bytes;
}

/** Returns a table with the one text column `NAME`. */
export function buildDbf(encodedNames: Buffer[]): Buffer {
  const header = Buffer.alloc(DBF_HEADER_SIZE);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(encodedNames.length, 4);
  header.writeUInt16LE(DBF_HEADER_SIZE, 8);
  header.writeUInt16LE(DBF_VALUE_SIZE + 1, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header.writeUInt8(DBF_VALUE_SIZE, 48);
  header.write('\r', 64);
  const records = encodedNames.map(name => {
    const record = Buffer.alloc(DBF_VALUE_SIZE + 1, ' ');
    name.copy(record, 1);
    return record;
  });
  return Buffer.concat([header, ...records]);
}

export function buildGeographicWkt(
  datum: string,
  spheroid = '"GRS_1980",6378137.0,298.257222101',
): string {
  return `GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]`;
}
