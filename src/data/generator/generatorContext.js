import { subYears } from 'date-fns/subYears';

import { createSeededRandom } from './seededRandom';

const CONTENT_SEED = 5;

/**
 * Returns what the generator's builders share. Content comes from a fixed seed and ids from idSeed, so two
 * workspaces with different idSeed values have equal figures and no id in common.
 */
export function createGeneratorContext({ now, language, idSeed }) {
  const { createId } = createSeededRandom(idSeed);
  const companyId = createId();
  const createdAt = subYears(now, 2).toISOString();
  const metadata = { version: 1, updatedAt: createdAt, deletedAt: null };

  return {
    now,
    language,
    createId,
    random: createSeededRandom(CONTENT_SEED),
    buildRecord: (attributes) => ({ id: createId(), companyId, ...metadata, ...attributes }),
    buildCompany: (name, homePosition) => ({
      id: companyId,
      ...metadata,
      createdAt,
      name,
      homeLat: homePosition.lat,
      homeLng: homePosition.lng,
      detailLevel: 'full',
      currency: 'EUR',
      // The farming year from July or the calendar year, whichever began at least six months ago.
      seasonStartMonth: now.getMonth() < 6 ? 7 : 1,
      shareCostsWithWorkers: false,
    }),
  };
}
