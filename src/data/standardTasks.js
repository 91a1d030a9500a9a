const STANDARD_TASKS = [
  { key: 'mowing', unitBasis: 'ha', names: { en: 'Mowing', de: 'Mähen' } },
  { key: 'raking', unitBasis: 'ha', names: { en: 'Raking', de: 'Schwaden' } },
  { key: 'baling', unitBasis: 'piece', names: { en: 'Baling', de: 'Pressen' } },
  { key: 'silage', unitBasis: 'tonne', names: { en: 'Silage', de: 'Häckseln' } },
  { key: 'threshing', unitBasis: 'ha', names: { en: 'Threshing', de: 'Dreschen' } },
  { key: 'ploughing', unitBasis: 'ha', names: { en: 'Ploughing', de: 'Pflügen' } },
  { key: 'cultivating', unitBasis: 'ha', names: { en: 'Cultivating', de: 'Grubbern' } },
  { key: 'sowing', unitBasis: 'ha', names: { en: 'Sowing', de: 'Säen' } },
  { key: 'slurry', unitBasis: 'hour', names: { en: 'Slurry', de: 'Gülle fahren' } },
  { key: 'fertilising', unitBasis: 'ha', names: { en: 'Fertilising', de: 'Düngen' } },
  { key: 'liming', unitBasis: 'ha', names: { en: 'Liming', de: 'Kalken' } },
  { key: 'spraying', unitBasis: 'ha', names: { en: 'Spraying', de: 'Pflanzenschutz' } },
  { key: 'mulching', unitBasis: 'ha', names: { en: 'Mulching', de: 'Mulchen' } },
  { key: 'hedgeCutting', unitBasis: 'hour', names: { en: 'Hedge cutting', de: 'Heckenschnitt' } },
  { key: 'transport', unitBasis: 'hour', names: { en: 'Transport', de: 'Transport' } },
];

/** Returns the catalogue that an owner can adopt as task templates. It holds no prices. */
export function getStandardTasks(language) {
  return STANDARD_TASKS.map(({ key, unitBasis, names }) => ({ key, name: names[language], unitBasis }));
}
