import { generateWorkspace } from '@data/generator/generateWorkspace';

const DEFAULT_SEED = 2;

// Every business is fictitious, and none shares its name with a sample customer.
const CUSTOMER_NAMES_BY_TOWN = {
  Talstadt: [
    'Hof Ahornallee',
    'Gut Buchenrode',
    'Gestüt Haselbusch',
    'Schröder & Töchter GbR',
    'Rübenhof Langenkamp',
    'Biogas Talblick',
    'Schafhof Heidschnucke',
    'Rittergut Kieselbach',
    'Kälberhof Südkamp',
    'Saatgut Amselfeld',
    'Alte Brennerei',
  ],
  Lindenau: [
    'Molkereihof Butterberg',
    'Ulmenhof',
    'Baumschule Wurzelgrund',
    'Landhof Reiherstieg',
    'Ponyhof Löwenzahn',
    'Käsehof Distelkamp',
  ],
  Oberau: [
    'Naturhof Morgentau',
    'Hanghof Bussardeck',
    'Vorwerk Dachsberg',
    'Beerenhof Hummeltal',
    'Fichtenhof',
    'Wegeverband Oberau',
  ],
  Eichenfeld: [
    'Feldbau Goldähre',
    'Getreidehof Kiebitzbruch',
    'Hühnerhof Wachtelberg',
    'Stiftsgut Annenrode',
    'Kastanienhof',
    'Bullenmast Schlehdorn',
  ],
  Weiher: [
    'Kornmühle Schilfrand',
    'Uferhof Otterbeck',
    'Gästehof Schwalbenflug',
    'Bruchhof Binsenwiese',
    'Erdbeerhof Dünenkrug',
    'Angushof Am Teich',
  ],
};

/** Returns `{ records }` of the dev company. Another integer seed gives the same content with other ids. */
export function generateDevCompany({ now = new Date(), seed = DEFAULT_SEED } = {}) {
  const records = generateWorkspace({
    now,
    language: 'en',
    idSeed: seed,
    companyName: 'Lindenau Farm Services',
    customerNamesByTown: CUSTOMER_NAMES_BY_TOWN,
    draftAuthor: 'worker',
  });
  return { records };
}
