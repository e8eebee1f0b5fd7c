import { counted } from '../../lib/text';
import type { Figure } from '../../types/report';
import { difference, roundedTo, signed, signOf, type Fraction } from './fractions';

export const NO_FIGURE = '—';
const NO_CHANGE: Figure = { lead: NO_FIGURE, rest: '', spoken: 'nothing to compare' };

/** A period's figure, with the exact value that its change is worked out from. */
export interface Measure {
  exact: Fraction;
  figure: Figure;
}

export function figureText({ lead, rest }: Figure): string {
  return rest === '' ? lead : `${lead} ${rest}`;
}

function withOneDecimal(tenths: number): string {
  return (Math.abs(tenths) / 10).toFixed(1);
}

function nothing(spoken: string): Measure {
  return { exact: { top: 0, bottom: 0 }, figure: { lead: NO_FIGURE, rest: '', spoken } };
}

/** Amounts have two decimals, so their hundredths add up exactly. */
export function hundredthsIn(values: number[]): number {
  return values.reduce((sum, value) => sum + Math.round(value * 100), 0);
}

export function average(values: number[]): Measure {
  if (values.length === 0) return nothing('not answered');
  const exact = { top: hundredthsIn(values), bottom: 100 * values.length };
  const lead = withOneDecimal(roundedTo(exact, 10));
  const spoken = `average ${lead} over ${counted(values.length, 'answered day')}`;
  return { exact, figure: { lead, rest: `(${values.length})`, spoken } };
}

export function share(verb: string, days: number, outOf: number, which: string): Measure {
  if (outOf === 0) return nothing(`not ${which}`);
  const spoken = `${verb} on ${days} of ${counted(outOf, `${which} day`)}`;
  return {
    exact: { top: days, bottom: outOf },
    figure: { lead: String(days), rest: `of ${outOf}`, spoken },
  };
}

function spokenChange(change: number, size: string): string {
  if (change === 0) return 'no change';
  return `${change > 0 ? 'up' : 'down'} ${size}`;
}

export function changeOfAverage(now: Measure, before: Measure): Figure {
  const exact = difference(now.exact, before.exact);
  if (exact.bottom === 0) return NO_CHANGE;
  const tenths = roundedTo(exact, 10);
  const size = withOneDecimal(tenths);
  return { lead: signOf(tenths) + size, rest: '', spoken: spokenChange(tenths, size) };
}

/** Of the share of days, since two periods seldom have the same number of answers. */
export function changeInPoints(now: Measure, before: Measure): Figure {
  const exact = difference(now.exact, before.exact);
  if (exact.bottom === 0) return NO_CHANGE;
  const points = roundedTo(exact, 100);
  const size = Math.abs(points);
  return {
    lead: signed(points),
    rest: ['', 'pt'][size] ?? 'pts',
    spoken: spokenChange(points, counted(size, 'percentage point')),
  };
}
