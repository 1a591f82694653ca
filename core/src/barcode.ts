/** Completes twelve digits to an EAN-13. */
export function withCheckDigit(digits: string): string {
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export const isEan13 = (barcode: string): boolean =>
  /^\d{13}$/.test(barcode) && withCheckDigit(barcode.slice(0, 12)) === barcode;

/** The same code also comes as a 12-digit UPC or a 14-digit GTIN. */
export const asEan13 = (barcode: string): string => barcode.replace(/^0+/, '').padStart(13, '0');
