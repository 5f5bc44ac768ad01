import { createDirectionsUrl, createPhoneUrl } from './contactLinks';

it('keeps only digits and a plus sign in a phone link', () => {
  expect(createPhoneUrl('+966 (١٢) *555#')).toBe('tel:+96612555');
});

it('prefers coordinates to the address', () => {
  expect(createDirectionsUrl({ lat: 21.5, lng: 0, address: 'Harbour Road' }, 'android')).toBe(
    'geo:0,0?q=21.5,0',
  );
});

it('encodes an address so that it cannot add a parameter', () => {
  expect(createDirectionsUrl({ lat: null, lng: null, address: 'A&z=1' }, 'ios')).toBe(
    'https://maps.apple.com/?daddr=A%26z%3D1',
  );
});
