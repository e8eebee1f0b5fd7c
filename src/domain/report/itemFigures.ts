import { sumOf } from '../../lib/lists';
import type { Entry, ItemKind, MedStatus } from '../../types/diary';
import type {
  AverageFigures,
  ItemFigures,
  MedicationFigures,
  RatingFigures,
  SkillFigures,
  TargetFigures,
} from '../../types/report';
import { difference, toOneDecimal, type Fraction } from './fractions';

/** One item's answered entries in one period, in date order. */
export interface PeriodAnswers {
  answers: Entry[];
  loggedDays: number;
}

function valuesIn({ answers }: PeriodAnswers): number[] {
  return answers.map((entry) => entry.value).filter((value) => value !== null);
}

function mean(period: PeriodAnswers): Fraction {
  const values = valuesIn(period);
  return { top: sumOf(values), bottom: values.length };
}

function averageFigures(period: PeriodAnswers): AverageFigures {
  const average = mean(period);
  return { average: toOneDecimal(average), answered: average.bottom };
}

function ratingFigures(period: PeriodAnswers): RatingFigures {
  const highest = period.answers.length > 0 ? Math.max(...valuesIn(period)) : null;
  const peaks = highest ? period.answers.filter((entry) => entry.value === highest) : [];
  return { ...averageFigures(period), highest, highestOn: peaks.map((entry) => entry.date) };
}

function targetFigures({ answers }: PeriodAnswers): TargetFigures {
  const acted = answers.filter((entry) => entry.acted);
  return {
    yesOn: acted.map((entry) => entry.date),
    answered: answers.length,
    total: sumOf(acted.map((entry) => entry.count ?? 1)),
    atLeast: acted.some((entry) => entry.count === null),
  };
}

function skillFigures(period: PeriodAnswers): SkillFigures {
  return { ...averageFigures(period), checked: period.answers.length };
}

function medicationFigures({ answers }: PeriodAnswers): MedicationFigures {
  const days = (status: MedStatus) => answers.filter((entry) => entry.medStatus === status).length;
  return {
    taken: days('taken'),
    partial: days('partial'),
    missed: days('missed'),
    answered: answers.length,
  };
}

export function itemFigures(
  kind: ItemKind,
  now: PeriodAnswers,
  before: PeriodAnswers,
): ItemFigures {
  const inBoth = <T>(figuresOf: (period: PeriodAnswers) => T) => ({
    current: figuresOf(now),
    previous: figuresOf(before),
  });
  const averageDelta = toOneDecimal(difference(mean(now), mean(before)), 'signed');
  const bothAnswered = now.answers.length > 0 && before.answers.length > 0;

  switch (kind) {
    case 'emotion':
    case 'urge':
      return { kind, ...inBoth(ratingFigures), averageDelta };
    case 'target': {
      const periods = inBoth(targetFigures);
      const change = periods.current.yesOn.length - periods.previous.yesOn.length;
      return { kind, ...periods, countDelta: bothAnswered ? change : null };
    }
    case 'skill': {
      const periods = inBoth(skillFigures);
      const change = periods.current.checked - periods.previous.checked;
      const bothLogged = now.loggedDays > 0 && before.loggedDays > 0;
      return { kind, ...periods, averageDelta, countDelta: bothLogged ? change : null };
    }
    case 'medication': {
      const periods = inBoth(medicationFigures);
      const change = periods.current.taken - periods.previous.taken;
      return { kind, ...periods, countDelta: bothAnswered ? change : null };
    }
  }
}
