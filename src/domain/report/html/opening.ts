import { sumOf } from '../../../lib/lists';
import type { EarlierDays, Headline, HeadlineLine, Report } from '../../../types/report';
import { weekdayRange } from '../periods';
import { html, typed, type Markup } from './markup';
import { joined, LINE, NOTHING, SHEET, textHeight, textWidth, type Block } from './pageFit';

const LISTS = [
  { key: 'behaviors', title: 'Behaviors' },
  { key: 'urges', title: 'Highest urges' },
] as const;
const EARLIER = 'Earlier in the last week';
const SHORT_LINE = 32;
const GAP = 6;
const BOX_PADDING = 14;
const COLUMN = SHEET.width / 2 - 8;
const INDENT = 8;

type Filter = (line: HeadlineLine) => boolean;

/** What stays on page one as a headline of very many items is cut down to fit. */
const KEPT_WHEN_CROWDED: Filter[] = [
  () => true,
  (line) => line.hasHappened,
  (line) => line.emphasis === 'flagged',
];

function emphasized({ emphasis }: HeadlineLine, content: Markup): Markup {
  return emphasis === 'flagged'
    ? html`<b>${content}</b>`
    : html`<span class="${emphasis}">${content}</span>`;
}

/** "Sat 2 ×7," and "Mon 4": a line may break between dates, but not inside one. */
const datesIn = ({ text }: HeadlineLine) => text.replaceAll(', ', ',\n').split('\n');
/** For estimating the height of words that stay together. */
const unbroken = (words: string) => words.replaceAll(' ', '.');

function column(title: string, lines: HeadlineLine[]): Block {
  if (lines.length === 0) return NOTHING;
  const widest = Math.max(...lines.map((line) => textWidth(line.title)));
  const nameWidth = Math.min(COLUMN / 2, widest + INDENT);
  const heights = lines.map((line) =>
    Math.max(
      widest < nameWidth ? LINE : textHeight(line.title, nameWidth - INDENT),
      textHeight(datesIn(line).map(unbroken).join(' '), COLUMN - nameWidth),
    ),
  );
  const items = lines.map((line) => {
    const dates = datesIn(line).map((words) => html`<span class="unit">${words}</span> `);
    return html`<dt>${typed(line.title)}</dt><dd>${emphasized(line, html`${dates}`)}</dd>`;
  });
  return {
    markup: html`<h3>${title}</h3><dl>${items}</dl>`,
    height: LINE + sumOf(heights),
  };
}

/** Side by side. A `heading` tops the behaviors, which are usually the shorter list. */
function inColumns(headline: Headline, style: string, heading = NOTHING): Block {
  const columns = LISTS.map(({ key, title }, index) =>
    joined(index === 0 ? heading : NOTHING, column(title, headline[key])),
  ).filter((one) => one.height > 0);
  if (columns.length === 0) return NOTHING;
  return {
    markup: html`<div class="${style}">${columns.map((one) => html`<section>${one.markup}</section>`)}</div>`,
    height: GAP + Math.max(...columns.map((one) => one.height)),
  };
}

const titled = (title: string): Block => ({ markup: html`<h2>${title}</h2>`, height: LINE });

function earlierInColumns(earlier: EarlierDays | null): Block {
  if (!earlier) return NOTHING;
  const box = inColumns(earlier, 'headline earlier', titled(`${EARLIER}, ${earlier.dates}`));
  return { ...box, height: box.height + GAP };
}

/** A short line is kept together, so that no date is parted from its item. */
function runInItem(line: HeadlineLine, index: number, lines: HeadlineLine[]) {
  const end = index === lines.length - 1 ? '.' : ';';
  // A name that ends in a number would run into the rating.
  const finding = `${/\d$/.test(line.title) ? ':' : ''} ${line.text}${end}`;
  const words = line.title + finding;
  const markup = emphasized(line, html`${typed(line.title)}${finding}`);
  return words.length <= SHORT_LINE
    ? { words: unbroken(words), markup: html`<span class="unit">${markup}</span> ` }
    : { words, markup: html`${markup} ` };
}

/** The lines run together in one paragraph for each list, which takes far less room. */
function runIn(headline: Headline, kept: Filter, heading: string, style: string): Block {
  const lists = LISTS.map(({ key, title }) => ({
    title,
    lines: headline[key].filter(kept),
  })).filter(({ lines }) => lines.length > 0);
  if (lists.length === 0) return NOTHING;
  const paragraphs = lists.map(({ title, lines }, index) => {
    const lead = index === 0 && heading !== '' ? `${heading}. ` : '';
    const items = lines.map(runInItem);
    const words = `${lead}${title}: ${items.map((item) => item.words).join(' ')}`;
    return {
      markup: html`<p>${lead !== '' && html`<b>${lead}</b>`}${title}: ${items.map((item) => item.markup)}</p>`,
      height: textHeight(words, SHEET.width - BOX_PADDING),
    };
  });
  return {
    markup: html`<div class="${style}">${paragraphs.map((paragraph) => paragraph.markup)}</div>`,
    height: BOX_PADDING + sumOf(paragraphs.map((paragraph) => paragraph.height)),
  };
}

function earlierRunIn(earlier: EarlierDays | null, kept: Filter): Block {
  return earlier ? runIn(earlier, kept, `${EARLIER}, ${earlier.dates}`, 'earlier') : NOTHING;
}

/**
 * The earlier days and the headline, in columns where that costs no page (`wanted`), and never in
 * more than `most`. Lines that cannot fit are the least pressing, and are handed back as `rest`.
 */
export function openingOf(
  { earlier, headline, current }: Report,
  wanted: number,
  most: number,
): Block & { rest: Block } {
  // Untitled below the earlier days, "No on all 3 answered days" would seem to deny them.
  const title = earlier ? `This period, ${weekdayRange(current)}` : '';
  const columns = inColumns(headline, 'headline', earlier ? titled(title) : NOTHING);
  const roomy = joined(earlierInColumns(earlier), columns);
  if (roomy.height <= Math.min(wanted, most)) return { ...roomy, rest: NOTHING };
  const tight = joined(
    earlierRunIn(earlier, () => true),
    columns,
  );
  if (tight.height <= most) return { ...tight, rest: NOTHING };

  const part = (kept: Filter, heading: string) =>
    joined(earlierRunIn(earlier, kept), runIn(headline, kept, heading, 'crowded'));
  const choices = KEPT_WHEN_CROWDED.map((kept) => ({
    ...part(kept, title),
    rest: part((line) => !kept(line), 'Also in this period'),
  }));
  return choices.find((choice) => choice.height <= most) ?? choices.at(-1)!;
}
