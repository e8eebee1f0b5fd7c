export const CHAIN_SECTION_TITLES = {
  vulnerabilities: 'Vulnerabilities',
  promptingEvent: 'Prompting event',
  consequences: 'Consequences',
  solutionSkills: 'Solution skills',
  differentResponse: 'Different response',
} as const;
export type ChainSection = keyof typeof CHAIN_SECTION_TITLES;

export function chainTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled chain';
}
