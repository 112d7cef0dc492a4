import type { Point } from '@furrowline/contracts';

/** A strip ends after turning 30°, so that its outline cannot cross itself. */
const MIN_STRIP_COSINE = Math.cos(Math.PI / 6);
/** Corners sharper than 60° are cut square instead of mitred. */
const MIN_MITRE_COSINE = 0.5;

function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

function computeNormal(start: Point, end: Point): Point {
  const lengthM = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return { x: (start.y - end.y) / lengthM, y: (end.x - start.x) / lengthM };
}

function canMitre(normal: Point, neighbour: Point | undefined): boolean {
  return (
    !!neighbour && computeDotProduct(normal, neighbour) >= MIN_MITRE_COSINE
  );
}

/** Returns the offset, per metre of half width, at the joint of an edge with `neighbour`. */
function computeJointOffset(normal: Point, neighbour: Point): Point {
  if (!canMitre(normal, neighbour)) {
    return normal;
  }
  const divisor = 1 + computeDotProduct(normal, neighbour);
  return {
    x: (normal.x + neighbour.x) / divisor,
    y: (normal.y + neighbour.y) / divisor,
  };
}

/** Returns closed rings that tile the strip of width `widthM` centred on `line`. */
export function buildSwathRings(
  line: readonly Point[],
  widthM: number,
): Point[][] {
  const normals = line
    .slice(1)
    .map((point, index) => computeNormal(line[index], point));
  const rings: Point[][] = [];
  let index = 0;
  while (index < normals.length) {
    const firstNormal = normals[index];
    const left: Point[] = [];
    const right: Point[] = [];
    const addVertex = ({ x, y }: Point, offset: Point): void => {
      const dx = (offset.x * widthM) / 2;
      const dy = (offset.y * widthM) / 2;
      left.push({ x: x + dx, y: y + dy });
      right.push({ x: x - dx, y: y - dy });
    };
    addVertex(line[index], computeJointOffset(firstNormal, normals[index - 1]));
    do {
      index++;
      addVertex(
        line[index],
        computeJointOffset(normals[index - 1], normals[index]),
      );
    } while (
      index < normals.length &&
      computeDotProduct(firstNormal, normals[index]) >= MIN_STRIP_COSINE
    );
    rings.push([...right, ...left.reverse(), right[0]]);
  }
  return rings;
}
