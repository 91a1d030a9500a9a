// The fictitious contractor's staff, fleet and price list. Amounts are euros, net of tax.

/** An entry with a role also has a membership. */
export const STAFF = {
  owner: { en: 'Chris Palmer', de: 'Katrin Brandt', cost: '32', bill: '42', role: 'owner' },
  worker: { en: 'Tom Archer', de: 'Jonas Albers', cost: '26', bill: '38', role: 'worker' },
  secondWorker: { en: 'Mia Fletcher', de: 'Lena Voss', cost: '26.5', bill: '38', role: 'worker' },
  seasonalWorker: { en: 'Ben Carter', de: 'Paul Hagedorn', cost: '19.5', bill: '32' },
};

export const MACHINE_TYPES = {
  tractor: { en: 'Tractor', de: 'Schlepper' },
  harvester: { en: 'Harvester', de: 'Erntemaschine' },
  implement: { en: 'Implement', de: 'Anbaugerät' },
  trailer: { en: 'Trailer', de: 'Anhänger' },
};

export const MACHINES = {
  smallTractor: { en: 'Tractor 130 hp', de: 'Schlepper 130 PS', type: 'tractor', cost: '29', bill: '39' },
  tractor: { en: 'Tractor 180 hp', de: 'Schlepper 180 PS', type: 'tractor', cost: '38', bill: '49' },
  largeTractor: { en: 'Tractor 280 hp', de: 'Schlepper 280 PS', type: 'tractor', cost: '54', bill: '68' },
  combine: { en: 'Combine 7.5 m', de: 'Mähdrescher 7,5 m', type: 'harvester', cost: '205', bill: '280' },
  forager: { en: 'Forage harvester', de: 'Feldhäcksler', type: 'harvester', cost: '190', bill: '260' },
  mower: { en: 'Mower 6 m', de: 'Mähwerk 6 m', type: 'implement', cost: '44', bill: '58' },
  baler: { en: 'Round baler', de: 'Rundballenpresse', type: 'implement', cost: '62', bill: '80' },
  plough: { en: 'Plough 5 furrows', de: 'Pflug 5 Schare', type: 'implement', cost: '24', bill: '32' },
  drill: { en: 'Seed drill 4 m', de: 'Drillmaschine 4 m', type: 'implement', cost: '46', bill: '60' },
  spreader: { en: 'Lime spreader', de: 'Kalkstreuer', type: 'implement', cost: '31', bill: '42' },
  mulcher: { en: 'Flail mulcher', de: 'Schlegelmulcher', type: 'implement', cost: '18', bill: '25' },
  hedgeCutter: { en: 'Hedge cutter', de: 'Astschere', type: 'implement', cost: '21', bill: '28' },
  tanker: { en: 'Slurry tanker 18 m³', de: 'Güllefass 18 m³', type: 'trailer', cost: '41', bill: '52' },
  trailer: { en: 'Tipping trailer', de: 'Muldenkipper', type: 'trailer', cost: '12', bill: '16' },
};

export const PRODUCTS = {
  diesel: { en: 'Diesel', de: 'Diesel', kind: 'consumable', unit: 'l', purchase: '1.4', sale: '1.75' },
  seed: { en: 'Cereal seed', de: 'Getreidesaatgut', kind: 'consumable', unit: 'kg', purchase: '0.56', sale: '0.68' },
  lime: { en: 'Lime', de: 'Kalk', kind: 'consumable', unit: 't', purchase: '31', sale: '38' },
  additive: { en: 'Silage additive', de: 'Siliermittel', kind: 'consumable', unit: 'l', purchase: '6.2', sale: '7.9' },
  bales: { en: 'Round bales', de: 'Rundballen', kind: 'production', unit: 'bale' },
  silage: { en: 'Grass silage', de: 'Grassilage', kind: 'production', unit: 't' },
  grain: { en: 'Grain', de: 'Getreide', kind: 'production', unit: 't' },
  slurry: { en: 'Slurry spread', de: 'Ausgebrachte Gülle', kind: 'production', unit: 'm3' },
};

/** The standard tasks that the contractor offers. `months` are those in which the task is done, from 1 to 12. */
export const TASKS = {
  mowing: {
    price: '39',
    months: [5, 6, 7, 9],
    haPerHour: 4,
    machines: ['tractor', 'mower'],
    quantitiesPerHa: { diesel: 6 },
  },
  baling: {
    price: '7.5',
    months: [6, 7, 8, 9],
    haPerHour: 2.2,
    machines: ['tractor', 'baler'],
    quantitiesPerHa: { diesel: 8, bales: 12 },
  },
  silage: {
    price: '8.4',
    months: [5, 6, 9, 10],
    haPerHour: 3,
    machines: ['forager'],
    quantitiesPerHa: { diesel: 19, additive: 1.5, silage: 14 },
    assistant: 'seasonalWorker',
  },
  threshing: {
    price: '148',
    months: [7, 8],
    haPerHour: 2.4,
    machines: ['combine'],
    quantitiesPerHa: { diesel: 20, grain: 8 },
  },
  ploughing: {
    price: '96',
    months: [3, 10, 11, 12],
    haPerHour: 1.5,
    machines: ['largeTractor', 'plough'],
    quantitiesPerHa: { diesel: 23 },
  },
  sowing: {
    price: '70',
    months: [3, 4, 9, 10],
    haPerHour: 2.6,
    machines: ['tractor', 'drill'],
    quantitiesPerHa: { diesel: 9, seed: 160 },
  },
  slurry: {
    price: '18',
    months: [2, 3, 4, 8],
    haPerHour: 1.9,
    machines: ['largeTractor', 'tanker'],
    quantitiesPerHa: { diesel: 12, slurry: 24 },
  },
  liming: {
    price: '29',
    months: [2, 9, 11],
    haPerHour: 4.5,
    machines: ['smallTractor', 'spreader'],
    quantitiesPerHa: { diesel: 3, lime: 2.5 },
  },
  // Priced near its cost, so that some orders have a negative margin.
  mulching: {
    price: '38',
    months: [1, 10, 11],
    haPerHour: 1.9,
    machines: ['smallTractor', 'mulcher'],
    quantitiesPerHa: { diesel: 8 },
  },
  hedgeCutting: {
    price: '10',
    months: [1, 2, 11, 12],
    haPerHour: 2,
    machines: ['smallTractor', 'hedgeCutter'],
    quantitiesPerHa: { diesel: 5 },
  },
  transport: {
    price: '8',
    months: [1, 4, 8, 12],
    haPerHour: 2,
    machines: ['smallTractor', 'trailer'],
    quantitiesPerHa: { diesel: 7 },
  },
};

export const PHONE_ADDED_TASK = {
  parent: 'baling',
  names: { en: 'Baling straw', de: 'Stroh pressen' },
  notes: { en: 'Three layers of net, 1.50 m bales.', de: 'Drei Lagen Netz, Ballen mit 1,50 m.' },
};
