/** Counts code points, as SQLite's length() does. */
export function characterCount(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
}

export function exceeds(text: string, limit: number): boolean {
  // A character is one or two units, so only the lengths between need counting.
  return text.length > limit && (text.length > 2 * limit || characterCount(text) > limit);
}

/** Up to this length a long text stays, to be trimmed. Past it, laying it out would freeze the screen. */
export function farPast(limit: number): number {
  return Math.max(1000, 4 * limit);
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

/** Hebrew, Arabic and their neighbours, as the first letter. */
const STARTS_RIGHT_TO_LEFT = /^\P{L}*?(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

interface Passage {
  text: string;
  direction: 'ltr' | 'rtl';
}

/** The text cut wherever one paragraph runs the other way from the one before it. */
export function passagesOf(text: string): Passage[] {
  const passages: Passage[] = [];
  for (const line of text.split('\n')) {
    const last = passages[passages.length - 1];
    const direction = STARTS_RIGHT_TO_LEFT.test(line) ? 'rtl' : 'ltr';
    if (last && (last.direction === direction || line.trim() === '')) last.text += `\n${line}`;
    else passages.push({ text: line, direction });
  }
  return passages;
}
