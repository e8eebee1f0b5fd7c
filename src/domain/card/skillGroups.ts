import type { CardLine } from '../../types/card';
import { SKILL_SECTIONS } from '../../types/diary';
import { moduleTitle } from '../items/itemWording';

export const RECENT_SKILL_DAYS = 14;
const RECENT_SKILLS_MAX = 8;
/** Shown until some skill has been used, so that the section never starts empty. */
const FIRST_SKILLS = ['Wise Mind', 'STOP', 'TIPP'];

interface SkillGroup {
  title: string;
  lines: CardLine[];
}

/**
 * The skills outside "All skills": the most used of `recentIds`, and those on this card. They keep
 * the card's order, so that each stays where the hand expects it.
 */
export function skillsAtHand(
  lines: CardLine[],
  recentIds: string[],
  onCardIds: string[],
): CardLine[] {
  const offeredIds = lines.map((line) => line.itemId);
  const recent = recentIds.filter((id) => offeredIds.includes(id)).slice(0, RECENT_SKILLS_MAX);
  const isHandy = ({ itemId, label }: CardLine) =>
    recent.length > 0 ? recent.includes(itemId) : FIRST_SKILLS.includes(label);
  return lines.filter((line) => isHandy(line) || onCardIds.includes(line.itemId));
}

export function skillsByModule(lines: CardLine[]): SkillGroup[] {
  return SKILL_SECTIONS.map((skillModule) => ({
    title: moduleTitle(skillModule),
    lines: lines.filter((line) => line.skillModule === skillModule),
  })).filter((group) => group.lines.length > 0);
}
