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
