/**
 * The orders around today, written out so that each status and review warning has an example.
 *
 * @returns {import('./orders').OrderPlan[]}
 */
export function listCurrentOrderPlans({ Talstadt, Lindenau, Oberau, Eichenfeld, Weiher }, draftAuthor) {
  return [
    {
      farm: Talstadt[0],
      task: 'baling',
      status: 'open',
      dayOffset: 0,
      fieldCount: 2,
      notes: {
        en: 'Use the gate by the mill. Leave the bales along the track.',
        de: 'Zufahrt über das Tor an der Mühle. Ballen am Feldweg ablegen.',
      },
    },
    { farm: Eichenfeld[0], task: 'mowing', status: 'open', dayOffset: 0, firstFieldIndex: 3, fieldCount: 2 },
    { farm: Oberau[0], task: 'baling', status: 'open', dayOffset: 0 },
    { farm: Talstadt[3], task: 'liming', status: 'open', dayOffset: 1, fieldCount: 3 },
    { farm: Lindenau[4], task: 'baling', template: 'phoneAdded', status: 'open', dayOffset: 3 },
    { farm: Weiher[1], task: 'ploughing', status: 'open', dayOffset: 6, fieldCount: 2 },
    {
      farm: Oberau[5],
      task: 'hedgeCutting',
      status: 'open',
      dayOffset: null,
      notes: { en: 'Both sides of the cycle path, about 2 km.', de: 'Beide Seiten des Radwegs, etwa 2 km.' },
    },
    {
      farm: Eichenfeld[0],
      task: 'sowing',
      status: 'in_progress',
      dayOffset: -1,
      fieldCount: 3,
      entries: [
        {
          author: 'worker',
          status: 'submitted',
          dayOffset: -1,
          areaRatio: 1.14,
          notes: { en: 'Wet corner by the ditch sown twice.', de: 'Nasse Ecke am Graben doppelt gesät.' },
        },
      ],
    },
    {
      farm: Lindenau[0],
      task: 'silage',
      status: 'in_progress',
      dayOffset: -2,
      fieldCount: 3,
      entries: [
        { author: 'owner', status: 'accepted', dayOffset: -2 },
        { author: 'secondWorker', status: 'submitted', dayOffset: -1 },
      ],
    },
    {
      farm: Weiher[0],
      task: 'transport',
      status: 'done',
      dayOffset: -2,
      entries: [{ author: 'secondWorker', status: 'submitted', dayOffset: -2, machineTimeRatio: 0.3 }],
    },
    {
      farm: Talstadt[0],
      task: 'slurry',
      status: 'done',
      dayOffset: -2,
      firstFieldIndex: 2,
      entries: [{ author: 'worker', status: 'submitted', dayOffset: -2 }],
    },
    {
      farm: Talstadt[1],
      task: 'ploughing',
      status: 'in_progress',
      dayOffset: -3,
      fieldCount: 3,
      entries: [
        { author: 'worker', status: 'accepted', dayOffset: -3 },
        { author: draftAuthor, status: 'draft', dayOffset: -1 },
      ],
    },
    {
      farm: Talstadt[2],
      task: 'mulching',
      status: 'in_progress',
      dayOffset: -4,
      fieldCount: 2,
      entries: [
        {
          author: draftAuthor,
          status: 'draft',
          dayOffset: -4,
          reviewNote: {
            en: 'The customer says you also did the second field. Please add it.',
            de: 'Laut Kunde hast du auch den zweiten Schlag gemulcht. Bitte nachtragen.',
          },
        },
      ],
    },
    {
      farm: Talstadt[4],
      task: 'liming',
      status: 'done',
      dayOffset: -5,
      entries: [{ author: 'owner', status: 'accepted', dayOffset: -5 }],
    },
  ];
}
