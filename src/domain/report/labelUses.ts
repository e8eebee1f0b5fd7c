import { shortRange } from '../../lib/dayLabels';
import { groupBy } from '../../lib/lists';
import type { DayRange, Entry } from '../../types/diary';
import type { ComparisonRow } from '../../types/report';

/** Backfilling can interleave labels, so one label may have several spans. */
function labelSpans(entries: Entry[]): (DayRange & { label: string })[] {
  const spans: (DayRange & { label: string })[] = [];
  for (const { labelSnapshot, date } of entries) {
    const last = spans[spans.length - 1];
    if (last?.label === labelSnapshot) last.end = date;
    else spans.push({ label: labelSnapshot, start: date, end: date });
  }
  return spans;
}

/** The labels that one item's entries, in date order, were recorded under. */
export function labelUses(
  entries: Entry[],
): Pick<ComparisonRow, 'title' | 'labels' | 'labelHistory'> {
  const spansByLabel = [...groupBy(labelSpans(entries), (span) => span.label)];
  const labels = spansByLabel.map(([label]) => label);
  const history = spansByLabel.map(
    ([label, spans]) => `${label} (${spans.map(shortRange).join(', ')})`,
  );
  return {
    title: labels.join(' / '),
    labels,
    labelHistory: labels.length > 1 ? history.join('; ') : null,
  };
}
