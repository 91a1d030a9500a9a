import { useFormatters } from '@context/FormattersContext';
import { METERS_PER_KILOMETER } from '@domain/radius';

/** Returns formatLength(meters) for a radius, a scale or an accuracy, which formatDistance would round or pad. */
export function useLengthFormatter() {
  const { formatNumber } = useFormatters();

  return (meters) =>
    meters < METERS_PER_KILOMETER
      ? `${formatNumber(meters)}\u00a0m`
      : `${formatNumber(meters / METERS_PER_KILOMETER, 1)}\u00a0km`;
}
