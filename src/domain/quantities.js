import Big from 'big.js';

import { groupBy } from './collections';
import { sumDecimals } from './decimals';

/** Maps a unit to the units that it converts to, each with the factor of that conversion. */
const CONVERSION_FACTORS = {
  l: { l: '1', m3: '0.001' },
  kg: { kg: '1', t: '0.001' },
  t: { kg: '1000', t: '1' },
  piece: { piece: '1' },
  m3: { l: '1000', m3: '1' },
  bale: { bale: '1' },
};

/** Maps a template's unitBasis to the production units that it bills, each with its factor. */
const PRODUCTION_FACTORS = {
  tonne: { t: '1', kg: '0.001' },
  piece: { piece: '1', bale: '1' },
};

export const UNITS = Object.keys(CONVERSION_FACTORS);

/** Returns the units that convert to unit, including itself. */
export function getCompatibleUnits(unit) {
  return Object.keys(CONVERSION_FACTORS[unit]);
}

/** Returns the quantity of a line in targetUnit, as a Big. */
export function convertQuantity({ quantity, unit }, targetUnit) {
  const factor = CONVERSION_FACTORS[unit][targetUnit];
  if (factor === undefined) {
    throw new RangeError(`unit=${unit} does not convert to targetUnit=${targetUnit}`);
  }
  return unit === targetUnit ? new Big(quantity) : new Big(quantity).times(factor);
}

/** Returns the production that a template with unitBasis tonne or piece bills, as a Big. */
export function sumMatchingProduction(quantityLines, unitBasis) {
  const factors = PRODUCTION_FACTORS[unitBasis];
  return sumDecimals(
    quantityLines
      .filter(({ kind, unit }) => kind === 'production' && unit in factors)
      .map(({ quantity, unit }) => new Big(quantity).times(factors[unit])),
  );
}

/** Returns quantity plus step as a decimal string, never below zero. */
export function stepQuantity(quantity, step) {
  const sum = new Big(quantity).plus(step);
  return sum.lt(0) ? '0' : sum.toFixed();
}

export function hasQuantity(quantityLine) {
  return new Big(quantityLine.quantity).gt(0);
}

/** Returns one `{ quantity, unit }` for each unit in which production was recorded. */
export function sumProductionByUnit(quantityLines) {
  const productionLines = quantityLines.filter((line) => line.kind === 'production' && hasQuantity(line));
  return [...groupBy(productionLines, (line) => line.unit)].map(([unit, lines]) => ({
    unit,
    quantity: sumDecimals(lines.map((line) => line.quantity)),
  }));
}
