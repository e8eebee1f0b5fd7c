// Builders for made-up diaries, in the backup's format. They share no code with the app.

const TODAY = '2027-01-06';
const STAMP = '2027-01-06T12:00:00.000Z';
const MIXED_TEXT = '愤怒 Гнев غضب 🙋‍♀️ <b>&"';
const SCALES = { emotion: 5, urge: 5, target: 99, skill: 7, amount: 9999, medication: 0 };
const MODULES = ['mindfulness', 'distressTolerance', 'emotionRegulation', 'interpersonal'];
const WORDS =
  'slept walked called argued cooked rested work group sister morning evening again better quiet tired after before and the with'.split(
    ' ',
  );

function dayAt(offset, from = TODAY) {
  const [year, month, day] = from.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day + offset)).toISOString().slice(0, 10);
}

/** The offsets of `count` days that end at `last`. */
function lastDays(count, last = 0) {
  return Array.from({ length: count }, (_, index) => last - count + 1 + index);
}

function seededRandom(seed) {
  let state = seed;
  return (below) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

let idsMade = 0;
/** Scattered like real ids, since their order matters to the database's indexes. */
function nextId() {
  const hex = (number, width) => number.toString(16).padStart(width, '0');
  idsMade += 1;
  return `${hex(Math.imul(idsMade, 2654435761) >>> 0, 8)}-0000-4000-8000-${hex(idsMade, 12)}`;
}

function makeItem(overrides = {}) {
  const kind = overrides.kind ?? 'emotion';
  return {
    id: nextId(),
    kind,
    label: 'Anger',
    scaleMax: SCALES[kind],
    isCustom: false,
    archived: false,
    sortOrder: 0,
    createdAt: STAMP,
    skillModule: null,
    archivedOn: null,
    replacesItemId: null,
    ...overrides,
  };
}

function makeCard(date, overrides = {}) {
  return { date, status: 'complete', note: '', createdAt: STAMP, updatedAt: STAMP, ...overrides };
}

function makeEntry(date, item, overrides = {}) {
  return {
    id: nextId(),
    date,
    itemId: item.id,
    labelSnapshot: item.label,
    kindSnapshot: item.kind,
    value: null,
    acted: null,
    count: null,
    medStatus: null,
    amount: null,
    ...overrides,
  };
}

function makeBackup(overrides = {}) {
  return {
    schemaVersion: 2,
    exportedAt: STAMP,
    items: [],
    dayCards: [],
    entries: [],
    chains: [],
    chainLinks: [],
    settings: {
      analyticsOptOut: false,
      reportName: '',
      toTalkAbout: '',
      sessionWeekday: null,
      includeNotes: true,
    },
    ...overrides,
  };
}

/** A diary of Anger alone, from `{ offset: value }`. A null value is a card that left it blank. */
function angerDiary(values) {
  const anger = makeItem();
  const days = Object.entries(values).map(([offset, value]) => [dayAt(Number(offset)), value]);
  return makeBackup({
    items: [anger],
    dayCards: days.map(([date]) => makeCard(date)),
    entries: days.map(([date, value]) => makeEntry(date, anger, { value })),
  });
}

/** Anger 2 on each of the last `count` days. */
function everyDay(count) {
  return angerDiary(Object.fromEntries(lastDays(count).map((day) => [day, 2])));
}

function randomAnswer(kind, random) {
  if (kind === 'skill')
    return random(14) === 0 ? { acted: true, value: random(3) ? random(8) : null } : null;
  if (random(10) === 0) return {};
  if (kind === 'amount') return { amount: random(40) / 4 };
  if (kind === 'medication')
    return { medStatus: ['taken', 'taken', 'taken', 'partial', 'missed'][random(5)] };
  if (kind !== 'target') return { value: random(6) };
  return random(6) ? { acted: false } : { acted: true, count: random(2) ? 1 + random(4) : null };
}

/** An ordinary diary of `days` days that ends on `end`. Ten years hold about 50,000 entries. */
function seededDiary({
  seed,
  days,
  end = TODAY,
  kinds = { emotion: 6, urge: 4, target: 2, skill: 27, medication: 1 },
  labelOf = (kind, index) => `${kind} ${index + 1}`,
  noteLength,
}) {
  const random = seededRandom(seed);
  const words = (length) =>
    Array.from({ length }, () => WORDS[random(WORDS.length)])
      .join(' ')
      .slice(0, length)
      .trim();
  const items = Object.entries(kinds).flatMap(([kind, count]) =>
    Array.from({ length: count }, (_, sortOrder) =>
      makeItem({
        kind,
        sortOrder,
        label: labelOf(kind, sortOrder),
        skillModule: kind === 'skill' ? MODULES[sortOrder % 4] : null,
      }),
    ),
  );
  const diary = makeBackup({ items });

  // From the newest day back, so that diaries of one seed end alike whatever their length.
  for (const offset of lastDays(days).reverse()) {
    if (offset < -1 && random(15) === 0) continue;
    const date = dayAt(offset, end);
    const note = words(noteLength ?? (random(2) ? 20 + random(200) : 0));
    diary.dayCards.push(makeCard(date, { note, status: random(12) ? 'complete' : 'draft' }));
    for (const item of items) {
      const answer = randomAnswer(item.kind, random);
      if (answer) diary.entries.push(makeEntry(date, item, answer));
    }
    if (random(14) > 0) continue;
    const id = nextId();
    const links = [0, 1, 2].map((position) => ({
      id: nextId(),
      chainId: id,
      position,
      text: words(60),
    }));
    const sections = [
      'vulnerabilities',
      'promptingEvent',
      'consequences',
      'solutionSkills',
      'differentResponse',
    ];
    diary.chainLinks.push(...links);
    diary.chains.push({
      id,
      title: words(24),
      date,
      targetItemId: null,
      targetLabelSnapshot: null,
      changePointLinkId: links[1].id,
      status: 'complete',
      updatedAt: STAMP,
      ...Object.fromEntries(sections.map((name) => [name, words(80)])),
    });
  }
  return diary;
}

const FORMAT_2_DEFAULTS = {
  items: { archivedOn: null, replacesItemId: null },
  entries: { amount: null },
};

/** The five tables in one order and in the newest format, for comparing two backups. */
function rowsOf(backup) {
  const sorted = (rows) => [...rows].sort((a, b) => (a.id ?? a.date).localeCompare(b.id ?? b.date));
  return Object.fromEntries(
    ['items', 'dayCards', 'entries', 'chains', 'chainLinks'].map((table) => [
      table,
      sorted(backup[table]).map((row) => ({ ...row, ...FORMAT_2_DEFAULTS[table], ...row })),
    ]),
  );
}

function bytesOf(file) {
  return file instanceof Uint8Array
    ? Buffer.from(file)
    : Buffer.from(typeof file === 'string' ? file : JSON.stringify(file));
}

module.exports = {
  TODAY,
  MIXED_TEXT,
  dayAt,
  lastDays,
  seededRandom,
  makeItem,
  makeCard,
  makeEntry,
  makeBackup,
  angerDiary,
  everyDay,
  seededDiary,
  rowsOf,
  bytesOf,
};
