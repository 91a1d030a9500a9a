// The server enforces the same limits; see docs/sync-protocol.md.
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_BOUNDARY_VERTEX_COUNT = 5_000;
export const MAX_LINE_COUNT = 500;
export const MAX_PHOTO_COUNT = 100;

/** The decimal places and the exclusive upper bound of each kind of decimal. None may be negative. */
export const DECIMAL_LIMITS = {
  area: { decimalPlaces: 2, upperBound: '1000000' },
  quantity: { decimalPlaces: 3, upperBound: '1000000000' },
  rate: { decimalPlaces: 4, upperBound: '100000000' },
};
