export const METERS_PER_KILOMETER = 1_000;

/** The selectable search radii. The steps widen, so that small radii get as much of a slider as large ones. */
export const RADIUS_STEPS_KM = [0.5, 1, 2, 3, 5, 7.5, 10, 15, 20];

export const DEFAULT_RADIUS_KM = 2;
