import type { CardLine } from '../../types/card';
import { SKILL_SECTIONS } from '../../types/diary';
import { moduleTitle } from '../items/itemWording';

export const RECENT_SKILL_DAYS = 14;
const RECENT_SKILLS_MAX = 8;

export interface SkillGroup {
  title: string;
  lines: CardLine[];
}

/** Recently used skills come first and leave their module, so that each skill has one chip. */
export function skillGroups(lines: CardLine[], recentIds: string[]): SkillGroup[] {
  const offeredIds = new Set(lines.map((line) => line.itemId));
  const recent = recentIds.filter((id) => offeredIds.has(id)).slice(0, RECENT_SKILLS_MAX);
  const others = lines.filter((line) => !recent.includes(line.itemId));
  return [
    { title: 'Recently used', lines: lines.filter((line) => recent.includes(line.itemId)) },
    ...SKILL_SECTIONS.map((skillModule) => ({
      title: moduleTitle(skillModule),
      lines: others.filter((line) => line.skillModule === skillModule),
    })),
  ].filter((group) => group.lines.length > 0);
}
