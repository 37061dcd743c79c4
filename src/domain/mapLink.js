const DECIMAL_COUNT = 6;

/** Uses ASCII digits and a period in every locale, and no negative zero. */
export function formatCoordinate(degrees) {
  // toFixed keeps the sign of a small negative value, but not that of -0.
  const roundedDegrees = Number(degrees.toFixed(DECIMAL_COUNT));
  return roundedDegrees.toFixed(DECIMAL_COUNT);
}

export function buildMapLink({ latitude, longitude }) {
  const coordinates = [latitude, longitude].map(formatCoordinate).join(',');
  return `https://maps.google.com/?q=${coordinates}`;
}
