import { normalizeDigits } from '@/domain/numberInput';
import type { Customer } from '@/domain/types';

/** Keeps only what can be dialled, so the text cannot form a service code such as `*#06#`. */
export function createPhoneUrl(phone: string): string {
  return `tel:${normalizeDigits(phone).replace(/[^\d+]/g, '')}`;
}

/** Returns a link that opens the phone's own maps app, or `null` for a customer with no location. */
export function createDirectionsUrl(
  { lat, lng, address }: Pick<Customer, 'lat' | 'lng' | 'address'>,
  operatingSystem: string,
): string | null {
  const destination = lat !== null && lng !== null ? `${lat},${lng}` : encodeURIComponent(address);
  if (destination === '') return null;
  return operatingSystem === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}
