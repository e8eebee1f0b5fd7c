import { dayList } from '../../lib/dayLabels';
import { counted } from '../../lib/text';
import type { ItemKind } from '../../types/diary';
import type {
  ComparisonRow,
  Coverage,
  ItemFigures,
  MedicationFigures,
  Phrase,
  RatingFigures,
  SkillFigures,
  TargetFigures,
} from '../../types/report';
import { signOf } from './fractions';

const NO_FIGURE = '—';
const NO_ANSWERS: Phrase = { lead: NO_FIGURE, detail: '0 answered' };

/** What the leading figure of each section is. */
export const FIGURE_CAPTIONS: Record<ItemKind, string> = {
  target: 'Yes, of days answered',
  urge: 'Average, 0–5',
  emotion: 'Average, 0–5',
  skill: 'Used, of days logged',
  medication: 'Taken, of days answered',
};

export function wordCoverage({ logged, missingDays, draftDays }: Coverage): string {
  return `${logged} logged, ${missingDays.length} missing, ${counted(draftDays.length, 'draft')}`;
}

function signed(count: number): string {
  return signOf(count) + Math.abs(count);
}

export function wordCoverageChange(now: Coverage, before: Coverage): string {
  const change = (days: 'missingDays' | 'draftDays') =>
    signed(now[days].length - before[days].length);
  return `logged ${signed(now.logged - before.logged)}, missing ${change('missingDays')}, drafts ${change('draftDays')}`;
}

export function wordHighest({ highest, highestOn }: RatingFigures): string {
  return highestOn.length > 0 ? `${highest} on ${dayList(highestOn)}` : String(highest);
}

export function wordActedOn({ yesOn, total, atLeast }: TargetFigures): string {
  return `${dayList(yesOn)} (total ${atLeast ? 'at least ' : ''}${total})`;
}

function ratingPhrase(figures: RatingFigures): Phrase {
  if (figures.average === null) return NO_ANSWERS;
  const detail = `${figures.answered} answered; highest ${wordHighest(figures)}`;
  return { lead: figures.average, detail };
}

function targetPhrase(figures: TargetFigures): Phrase {
  if (figures.answered === 0) return NO_ANSWERS;
  return {
    lead: `${figures.yesOn.length} of ${figures.answered}`,
    detail: figures.yesOn.length > 0 ? wordActedOn(figures) : '',
  };
}

function skillPhrase({ checked, average, answered }: SkillFigures, { logged }: Coverage): Phrase {
  if (logged === 0) return { lead: NO_FIGURE, detail: '0 logged' };
  const usefulness = average === null ? '' : `usefulness ${average}, ${answered} answered`;
  return { lead: `${checked} of ${logged}`, detail: usefulness };
}

function medicationPhrase({ taken, partial, missed, answered }: MedicationFigures): Phrase {
  if (answered === 0) return NO_ANSWERS;
  return {
    lead: `${taken} of ${answered}`,
    detail: `${partial} partial, ${missed} not taken`,
  };
}

function deltaPhrase(figures: ItemFigures): Phrase {
  if (!('countDelta' in figures)) return { lead: figures.averageDelta ?? NO_FIGURE, detail: '' };
  const { countDelta } = figures;
  return {
    lead: countDelta === null ? NO_FIGURE : signed(countDelta),
    detail: figures.kind === 'skill' ? `(usefulness ${figures.averageDelta ?? NO_FIGURE})` : '',
  };
}

export function wordFigures(
  figures: ItemFigures,
  coverage: Record<'current' | 'previous', Coverage>,
): Pick<ComparisonRow, 'current' | 'previous' | 'delta'> {
  const phrase = (period: 'current' | 'previous'): Phrase => {
    if (figures.kind === 'target') return targetPhrase(figures[period]);
    if (figures.kind === 'skill') return skillPhrase(figures[period], coverage[period]);
    if (figures.kind === 'medication') return medicationPhrase(figures[period]);
    return ratingPhrase(figures[period]);
  };
  return { current: phrase('current'), previous: phrase('previous'), delta: deltaPhrase(figures) };
}
