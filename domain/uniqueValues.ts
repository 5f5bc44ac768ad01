/** Values that must be unique, such as SKUs, are compared without regard to letter case. */
export function normalizeUniqueValue(value: string): string {
  return value.trim().normalize('NFC').toLowerCase();
}
