import { generateWorkspace } from './generator/generateWorkspace';

const SAMPLE_ID_SEED = 1;

const COMPANY_NAMES = { en: 'Talstadt Contracting (sample)', de: 'Lohnbetrieb Talstadt (Beispiel)' };

// Every business and town is fictitious.
const CUSTOMER_NAMES_BY_TOWN = {
  Talstadt: [
    'Hof Birkenweg',
    'Gut Erlenbach',
    'Reitstall Am Anger',
    'Müller & Söhne GbR',
    'Kartoffelhof Dreieichen',
    'Bioenergie Talstadt',
    'Schäferei Wiesengrund',
    'Hofgut Steinbrink',
    'Jungviehhof Nordkamp',
    'Saatzucht Vogelsang',
    'Alte Ziegelei',
  ],
  Lindenau: [
    'Milchhof Lindenau',
    'Eschenhof',
    'Gärtnerei Quellental',
    'Landgut Uhlenhorst',
    'Pferdehof Rosenau',
    'Ziegenhof Kleeblatt',
  ],
  Oberau: [
    'Biohof Sonnenhang',
    'Berghof Falkenried',
    'Domäne Hasenwinkel',
    'Obsthof Immental',
    'Tannenhof',
    'Gemeinde Oberau',
  ],
  Eichenfeld: [
    'Agrar Eichenfeld',
    'Ackerbau Kranichmoor',
    'Geflügelhof Lerchenfeld',
    'Klostergut Marienbruch',
    'Nussbaumhof',
    'Rinderzucht Dornbusch',
  ],
  Weiher: [
    'Ölmühle Weiher',
    'Auenhof Fischbeck',
    'Ferienhof Storchennest',
    'Moorhof Torfwiesen',
    'Spargelhof Sandkrug',
    'Weidehof Am See',
  ],
};

/** Returns the sample dataset, dated relative to now, and the owner membership that the evaluator acts as. */
export function generateSampleWorkspace({ now, language }) {
  const records = generateWorkspace({
    now,
    language,
    idSeed: SAMPLE_ID_SEED,
    companyName: COMPANY_NAMES[language],
    customerNamesByTown: CUSTOMER_NAMES_BY_TOWN,
    draftAuthor: 'owner',
  });
  return { records, membership: records.memberships[0] };
}
