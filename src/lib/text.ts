/** Counts code points, as SQLite's length() does. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function exceeds(text: string, limit: number): boolean {
  return text.length > limit && characterCount(text) > limit;
}

/** SQLite cuts text at a NUL and cannot hold half of a surrogate pair. */
export function storableText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD');
}

export function formatNumber(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function lengthProblem(subject: string, text: string, limit: number): string | null {
  if (!exceeds(text, limit)) return null;
  const extra = counted(characterCount(text) - limit, 'character');
  return `${subject} is ${extra} over the limit of ${formatNumber(limit)}.`;
}
