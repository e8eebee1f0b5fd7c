// Made-up diaries as a free user reports on them, with what a therapist must not miss.
const { dayAt, lastDays, seededDiary, seededRandom } = require('./diaries');

const MONDAY = '2027-01-04';
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const LONG_NAME = 'picking fights with my sister on the phone';

const dayName = (date) => `${WEEKDAYS[new Date(date).getUTCDay()]} ${Number(date.slice(8))}`;

/** "Drinking Sat 2 ×7, Mon 4" and "Suicide 5 on Sat 2", for whatever happened on `dates`. */
function findings({ items, entries }, dates) {
  return items.flatMap(({ id, kind, label }) => {
    const answers = dates.flatMap((date) =>
      entries.filter((entry) => entry.itemId === id && entry.date === date),
    );
    const acted = answers
      .filter((answer) => answer.acted)
      .map(({ date, count }) => dayName(date) + (count > 1 ? ` ×${count}` : ''));
    const highest = Math.max(0, ...answers.map((answer) => answer.value));
    const peaks = answers.filter(({ value }) => value === highest).map(({ date }) => dayName(date));
    if (kind === 'target' && acted.length > 0) return `${label} ${acted.join(', ')}`;
    if (kind === 'urge' && highest > 0) return `${label} ${highest} on ${peaks.join(', ')}`;
    return [];
  });
}

/** Up to 80 items, some since archived, and any topic. Seeds in a row cover every weekday. */
function freeWeek(seed) {
  const random = seededRandom(seed);
  const sinceMonday = seed % 7;
  const today = dayAt(sinceMonday, MONDAY);
  const nameLength = [12, 40][random(2)];
  const diary = seededDiary({
    seed,
    days: 1 + random(16),
    end: today,
    noteLength: [0, 100, 1000][random(3)],
    kinds: { emotion: random(25), urge: 1 + random(20), target: 1 + random(20), skill: random(15) },
    labelOf: (kind, index) => `${kind[0]}${index}x ${LONG_NAME}`.slice(0, nameLength).trim(),
  });
  for (const item of diary.items) item.archived = random(8) === 0;

  const dates = lastDays(8).map((offset) => dayAt(offset, today));
  return {
    diary,
    today,
    range: { start: MONDAY, end: today },
    topic: ['', 'Saturday night', 'word '.repeat(800), 'line\n'.repeat(800)][random(4)],
    mustShow: [
      ...findings(
        diary,
        dates.filter((date) => date < MONDAY),
      ),
      ...findings(
        diary,
        dates.filter((date) => date >= MONDAY),
      ),
    ],
  };
}

module.exports = { freeWeek };
