import type { Instant, Item, ItemKind, SkillModule } from '../../types/diary';
import { newItem } from './itemRules';

const STARTERS: [ItemKind, SkillModule | null, string[]][] = [
  ['emotion', null, ['Anger', 'Sadness', 'Fear', 'Shame', 'Guilt', 'Joy']],
  ['urge', null, ['Suicide', 'Self-harm', 'Substance use', 'Quit therapy']],
  ['target', null, ['Self-harm', 'Substance use']],
  [
    'skill',
    'mindfulness',
    [
      'Wise Mind',
      'Observe',
      'Describe',
      'Participate',
      'Nonjudgmentally',
      'One-mindfully',
      'Effectively',
    ],
  ],
  [
    'skill',
    'distressTolerance',
    [
      'STOP',
      'Pros and Cons',
      'TIPP',
      'ACCEPTS',
      'Self-Soothe',
      'IMPROVE',
      'Radical Acceptance',
      'Turning the Mind',
      'Willingness',
    ],
  ],
  [
    'skill',
    'emotionRegulation',
    [
      'Check the Facts',
      'Opposite Action',
      'Problem Solving',
      'Accumulate Positives',
      'Build Mastery',
      'Cope Ahead',
      'PLEASE',
    ],
  ],
  ['skill', 'interpersonal', ['DEAR MAN', 'GIVE', 'FAST', 'Validation']],
];

export function starterItems(createdAt: Instant, newId: () => string): Item[] {
  const items: Item[] = [];
  for (const [kind, skillModule, labels] of STARTERS) {
    for (const label of labels) {
      const fields = { id: newId(), kind, label, skillModule, createdAt, isCustom: false };
      items.push(newItem(fields, items));
    }
  }
  return items;
}
