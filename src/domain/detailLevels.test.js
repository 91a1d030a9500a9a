import { buildQuantityLine, buildWorkEntry } from '@tests/support/factories';

import { hasHiddenData, isSectionVisible, listDroppedSections } from './detailLevels';

test.each([
  ['basic', 'machines', false],
  ['standard', 'consumables', true],
  ['standard', 'production', false],
  ['full', 'pauses', true],
])('isSectionVisible at level %s for %s is %s', (detailLevel, section, expected) => {
  expect(isSectionVisible(detailLevel, section)).toBe(expected);
});

test.each([
  ['full', 'standard', ['production', 'pauses', 'notes']],
  ['standard', 'basic', ['machines', 'consumables']],
  ['basic', 'full', []],
])('listDroppedSections from %s to %s is %j', (currentLevel, nextLevel, expected) => {
  expect(listDroppedSections(currentLevel, nextLevel)).toEqual(expected);
});

test.each([
  ['basic', true],
  ['standard', false],
])('hasHiddenData of an entry with a consumable at level %s is %s', (detailLevel, expected) => {
  expect(hasHiddenData(buildWorkEntry({ quantityLines: [buildQuantityLine()] }), detailLevel)).toBe(expected);
});
