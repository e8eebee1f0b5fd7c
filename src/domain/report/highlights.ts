import { sumOf } from '../../lib/lists';
import type { ComparisonRow, HighlightList } from '../../types/report';
import { wordActedOn, wordHighest } from './figureWording';

function anyAnswered(rows: ComparisonRow[]): boolean {
  return sumOf(rows.map((row) => row.figures.current.answered)) > 0;
}

function behaviorsActedOn(rows: ComparisonRow[]): HighlightList {
  const lines = rows.flatMap(({ itemId, title, figures }) =>
    figures.kind === 'target' && figures.current.yesOn.length > 0
      ? [{ itemId, title, text: wordActedOn(figures.current) }]
      : [],
  );
  const otherwise = anyAnswered(rows) ? 'Every answer was No.' : 'No answers in this period.';
  return { title: 'Behaviors acted on', lines, otherwise };
}

function highestUrges(rows: ComparisonRow[]): HighlightList {
  const lines = rows
    .flatMap(({ itemId, title, figures }) =>
      figures.kind === 'urge' && figures.current.highest
        ? [{ itemId, title, text: wordHighest(figures.current), peak: figures.current.highest }]
        : [],
    )
    .sort((a, b) => b.peak - a.peak);
  const otherwise = anyAnswered(rows) ? 'Every answer was 0.' : 'No answers in this period.';
  return { title: 'Highest urges', lines, otherwise };
}

/** What a therapist looks for first, and what an average hides. */
export function highlights(targets: ComparisonRow[], urges: ComparisonRow[]): HighlightList[] {
  return [behaviorsActedOn(targets), highestUrges(urges)];
}
