export type Attributes = Record<string, unknown>;

export function pickAttributes(
  attributes: Attributes,
  isIncluded: (name: string) => boolean,
): Attributes {
  return Object.fromEntries(
    Object.entries(attributes).filter(([name]) => isIncluded(name)),
  );
}

/** Compares two outputs of one schema, which emits object keys in a fixed order. */
export function areValuesEqual(value: unknown, other: unknown): boolean {
  return value === other || JSON.stringify(value) === JSON.stringify(other);
}
