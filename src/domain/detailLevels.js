/** The optional parts of a work entry that each level shows. Fields, area, staff time and photos are always shown. */
const SECTIONS_BY_LEVEL = {
  basic: [],
  standard: ['machines', 'consumables'],
  full: ['machines', 'consumables', 'production', 'pauses', 'notes'],
};

export const DETAIL_LEVELS = Object.keys(SECTIONS_BY_LEVEL);

export function isSectionVisible(detailLevel, section) {
  return SECTIONS_BY_LEVEL[detailLevel].includes(section);
}

/** Lists the sections that currentLevel shows and nextLevel hides. */
export function listDroppedSections(currentLevel, nextLevel) {
  return SECTIONS_BY_LEVEL[currentLevel].filter((section) => !isSectionVisible(nextLevel, section));
}

/** Returns whether workEntry holds data that detailLevel does not show. */
export function hasHiddenData({ timeLines, quantityLines, notes }, detailLevel) {
  const isUsedBySection = {
    machines: timeLines.some((line) => line.kind === 'machine'),
    consumables: quantityLines.some((line) => line.kind === 'consumable'),
    production: quantityLines.some((line) => line.kind === 'production'),
    pauses: timeLines.some((line) => line.pauseMinutes > 0),
    notes: Boolean(notes),
  };
  return listDroppedSections('full', detailLevel).some((section) => isUsedBySection[section]);
}
