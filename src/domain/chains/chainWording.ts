import { excerptOf } from '../../lib/excerpt';

const SHORT_TITLE_LENGTH = 80;

export const CHAIN_SECTION_TITLES = {
  vulnerabilities: 'Vulnerabilities',
  promptingEvent: 'Prompting event',
  consequences: 'Consequences',
  solutionSkills: 'Solution skills',
  differentResponse: 'Different response',
} as const;
export type ChainSection = keyof typeof CHAIN_SECTION_TITLES;

export const CHAIN_TEXT_TITLES = { title: 'Title', ...CHAIN_SECTION_TITLES } as const;
export type ChainText = keyof typeof CHAIN_TEXT_TITLES;

export function chainTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled chain';
}

/** For a row or a notice. */
export function shortTitle(chain: { title: string }): string {
  return excerptOf(chainTitle(chain), SHORT_TITLE_LENGTH);
}
