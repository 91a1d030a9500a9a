/** The position that sample mode offers. The generator centers a field with an open order for today on it. */
export const SAMPLE_POSITION = { lat: 52.385, lng: 10.215 };
