/** Keeps only the digits and a leading plus sign, so a number cannot carry a dial code. */
export function buildPhoneUrl(phone: string): string {
  const isInternational = phone.startsWith('+');
  // The trunk prefix in "+81 (0)25 ..." is not dialled.
  const digits = (isInternational ? phone.replace('(0)', '') : phone).replace(
    /\D/g,
    '',
  );
  return `tel:${isInternational ? '+' : ''}${digits}`;
}

/** Encodes the address, so it cannot add recipients or a body. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
