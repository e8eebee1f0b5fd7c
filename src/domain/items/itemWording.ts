import type { ItemKind, SkillModule } from '../../types/diary';

export const KIND_WORDS: Record<ItemKind, { title: string; one: string }> = {
  emotion: { title: 'Emotions', one: 'emotion' },
  urge: { title: 'Urges', one: 'urge' },
  target: { title: 'Target behaviors', one: 'target behavior' },
  skill: { title: 'Skills', one: 'skill' },
  amount: { title: 'Amounts', one: 'amount' },
  medication: { title: 'Medication', one: 'medication' },
};

const MODULE_TITLES: Record<SkillModule, string> = {
  mindfulness: 'Mindfulness',
  distressTolerance: 'Distress tolerance',
  emotionRegulation: 'Emotion regulation',
  interpersonal: 'Interpersonal effectiveness',
};

export function moduleTitle(skillModule: SkillModule | null): string {
  return skillModule ? MODULE_TITLES[skillModule] : 'Other skills';
}

export function addTitle(kind: ItemKind): string {
  return `Add ${KIND_WORDS[kind].one}`;
}

/** What the card asks of each kind. */
export const KIND_QUESTIONS: Record<ItemKind, string> = {
  emotion: 'Rated 0–5, at its strongest that day.',
  urge: 'Rated 0–5, at its strongest that day.',
  target: 'Yes or No, and how many times.',
  skill: 'Checked when used, and rated for how useful it was.',
  amount: 'A number each day, such as hours of sleep, drinks, or tablets taken as needed.',
  medication: 'Taken: Yes, No or Partial.',
};

export const NAME_HINTS: Partial<Record<ItemKind, string>> = {
  amount: 'The unit is part of the name, as in “Sleep (hours)”.',
  medication: 'Put the dose in the name, as in “Sertraline 50 mg”.',
};
