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
