import { buildMapLink, formatCoordinate } from './mapLink';

test.each([
  [-23.550521, -46.633308, 'https://maps.google.com/?q=-23.550521,-46.633308'],
  [51.4779, -5e-8, 'https://maps.google.com/?q=51.477900,0.000000'],
  [0.30000000000000004, 32.5, 'https://maps.google.com/?q=0.300000,32.500000'],
])('buildMapLink links to %p, %p', (latitude, longitude, expectedLink) => {
  expect(buildMapLink({ latitude, longitude })).toBe(expectedLink);
});

test.each([
  [-0, '0.000000'],
  [1e-7, '0.000000'],
  [-6e-7, '-0.000001'],
  [-179.9999999, '-180.000000'],
])('formatCoordinate formats %p as %p', (degrees, expectedText) => {
  expect(formatCoordinate(degrees)).toBe(expectedText);
});
