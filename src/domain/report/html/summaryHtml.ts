import { dayList, rangeWithYear } from '../../../lib/dayLabels';
import { counted } from '../../../lib/text';
import type { ItemKind } from '../../../types/diary';
import type {
  ComparisonRow,
  ComparisonSection,
  Coverage,
  HighlightList,
  Phrase,
  Report,
} from '../../../types/report';
import { KIND_WORDS } from '../../items/itemWording';
import { FIGURE_CAPTIONS, wordCoverage } from '../figureWording';
import { html, typed, type Markup } from './markup';
import { linesNeeded, pageSizedGroups } from './pageFit';

/** Shares of the page's width. Each period has two columns: its figure, then the detail. */
interface Columns {
  title: number;
  lead: number;
  detail: number;
  delta: number;
}
const RATING_COLUMNS: Columns = { title: 0.2, lead: 0.05, detail: 0.31, delta: 0.08 };
const COUNT_COLUMNS: Columns = { title: 0.2, lead: 0.085, detail: 0.275, delta: 0.08 };
const COLUMNS: Record<ItemKind, Columns> = {
  urge: RATING_COLUMNS,
  emotion: RATING_COLUMNS,
  target: COUNT_COLUMNS,
  medication: COUNT_COLUMNS,
  skill: { title: 0.19, lead: 0.085, detail: 0.23, delta: 0.18 },
};

function periodLine(title: string, coverage: Coverage): Markup {
  const length = counted(coverage.length, 'day');
  return html`<p><b>${title}:</b> ${rangeWithYear(coverage)} (${length}): ${wordCoverage(coverage)}</p>`;
}

export function coverageHtml({ current, previous, coverageChange, coverageNote }: Report): Markup {
  const remarks = [
    current.draftDays.length > 0 && `Draft answers are counted: ${dayList(current.draftDays)}.`,
    coverageNote,
  ].filter(Boolean);
  return html`${periodLine('This period', current)}${periodLine('Previous period', previous)}
<p><b>Change:</b> ${coverageChange}. ${remarks.join(' ')}</p>`;
}

function highlightList({ title, lines, otherwise }: HighlightList): Markup {
  const items = lines.map((line) => html`<li><b>${typed(line.title)}:</b> ${line.text}</li>`);
  return html`<section><h2>${title}</h2>${lines.length > 0 ? html`<ul>${items}</ul>` : html`<p>${otherwise}</p>`}</section>`;
}

export function highlightsHtml(report: Report): Markup {
  return html`<div class="highlights">${report.highlights.map(highlightList)}</div>`;
}

function periodCells({ lead, detail }: Phrase): Markup {
  return html`<td><b>${lead}</b></td><td>${detail}</td>`;
}

function rowLines({ title, figures, current, previous, delta }: ComparisonRow): number {
  const columns = COLUMNS[figures.kind];
  return Math.max(
    linesNeeded(title, columns.title),
    linesNeeded(current.detail, columns.detail),
    linesNeeded(previous.detail, columns.detail),
    linesNeeded(delta.lead + delta.detail, columns.delta),
  );
}

function comparisonTable({ kind, rows }: ComparisonSection, heading: Markup | false): Markup {
  const { title, lead, detail, delta } = COLUMNS[kind];
  const columns = [title, lead, detail, lead, detail, delta].map(
    (share) => html`<col style="width:${(share * 100).toFixed(1)}%">`,
  );
  const body = rows.map(
    (
      row,
    ) => html`<tr><th scope="row">${typed(row.title)}</th>${periodCells(row.current)}${periodCells(row.previous)}
<td><b>${row.delta.lead}</b> ${row.delta.detail}</td></tr>`,
  );
  return html`<div class="whole">${heading}<table class="comparison"><colgroup>${columns}</colgroup>
<thead><tr><th scope="col">${KIND_WORDS[kind].title}</th>
<th scope="col" colspan="2">This period: <span class="plain">${FIGURE_CAPTIONS[kind]}</span></th>
<th scope="col" colspan="2">Previous period</th><th scope="col">Change</th></tr></thead>
<tbody>${body}</tbody></table></div>`;
}

export function comparisonHtml({ sections }: Report): Markup {
  const heading = html`<h2>Compared with the previous period</h2>`;
  if (sections.length === 0) return html`${heading}<p>No answers in either period.</p>`;

  const tables = sections
    .flatMap(({ kind, rows }) =>
      pageSizedGroups(rows, rowLines).map((part) => ({ kind, rows: part })),
    )
    .map((section, index) => comparisonTable(section, index === 0 && heading));
  const renames = sections
    .flatMap((section) => section.rows)
    .map((row) => row.labelHistory !== null && html`<p><b>Renamed:</b> ${row.labelHistory}</p>`);
  return html`${tables}${renames}`;
}
