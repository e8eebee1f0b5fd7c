import type { CardLine } from '../../types/card';

/** Reminders of what each starter skill is. They describe; they do not advise. */
const DESCRIPTIONS: Record<string, string> = {
  'Wise Mind': 'Listening to both feeling and reason',
  Observe: 'Noticing what happens, inside and out',
  Describe: 'Putting plain words to what you notice',
  Participate: 'Joining in fully with what you are doing',
  Nonjudgmentally: 'Seeing things without “good” or “bad”',
  'One-mindfully': 'Giving one thing your whole attention',
  Effectively: 'Doing what works for your goal',
  STOP: 'Pausing and stepping back before acting',
  'Pros and Cons': 'Weighing up acting on an urge, and not',
  TIPP: 'Calming the body to bring a feeling down',
  ACCEPTS: 'Distracting yourself until a wave passes',
  'Self-Soothe': 'Finding comfort through your five senses',
  IMPROVE: 'Making a hard moment easier to bear',
  'Radical Acceptance': 'Letting what you cannot change be true',
  'Turning the Mind': 'Choosing acceptance, again and again',
  Willingness: 'Being open to what the moment needs',
  'Check the Facts': 'Asking if a feeling fits what happened',
  'Opposite Action': 'Doing the reverse of what a feeling urges',
  'Problem Solving': 'Changing the situation, step by step',
  'Accumulate Positives': 'Doing things you enjoy or care about',
  'Build Mastery': 'Doing something that makes you feel able',
  'Cope Ahead': 'Rehearsing a hard situation beforehand',
  PLEASE: 'Looking after sleep, food and health',
  'DEAR MAN': 'Asking for something, or saying no, clearly',
  GIVE: 'Caring for a relationship while you talk',
  FAST: 'Keeping your self-respect with others',
  Validation: 'Showing that a feeling makes sense',
};

/** Whole words, with no regard to case or punctuation. */
function wordsOf(label: string): string {
  return ` ${label
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim()} `;
}

/**
 * A starter skill keeps its line while its name still begins with the starter's, as "TIPP (cold water)"
 * does. Renamed to anything else it may mean something else, and so has none, like a custom skill.
 */
export function describeSkill({
  label,
  isCustom,
}: Pick<CardLine, 'label' | 'isCustom'>): string | null {
  if (isCustom) return null;
  const words = wordsOf(label);
  const name = Object.keys(DESCRIPTIONS).find((starter) => words.startsWith(wordsOf(starter)));
  return name === undefined ? null : DESCRIPTIONS[name]!;
}
