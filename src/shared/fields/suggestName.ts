/** Returns the first name, counting up from `firstNumber`, that none of `records` has. */
export function suggestName(
  records: readonly { name: string }[],
  formatName: (sequenceNumber: number) => string,
  firstNumber = 1,
): string {
  const usedNames = new Set(records.map(record => record.name));
  let sequenceNumber = firstNumber;
  while (usedNames.has(formatName(sequenceNumber))) {
    sequenceNumber++;
  }
  return formatName(sequenceNumber);
}
