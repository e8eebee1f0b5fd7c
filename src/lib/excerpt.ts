const PARAGRAPHS_SHOWN = 2;
/** A script with no spaces, or one endless word, is cut where it stands. */
const LAST_WORD = /\s+\S{0,24}$/;

/** The start of a text, for a row of a list: whole words, and an ellipsis where more follows. */
export function excerptOf(text: string, length: number): string {
  const paragraphs = text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  const shown = paragraphs.slice(0, PARAGRAPHS_SHOWN).join('\n');
  // One character past the length shows whether the last word is whole.
  const characters = Array.from(shown.slice(0, 2 * length + 2)).slice(0, length + 1);
  const isTooLong = characters.length > length;
  if (!isTooLong && paragraphs.length <= PARAGRAPHS_SHOWN) return shown;
  const kept = isTooLong ? characters.join('').replace(LAST_WORD, '') : shown;
  return `${kept.replace(/[.,;:…]+$/, '')}…`;
}
