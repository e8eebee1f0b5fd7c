/** Finished HTML. Only the `html` tag makes one, so plain strings can never pass as markup. */
export interface Markup {
  readonly source: string;
}
export type Content = Markup | string | number | false | null | Content[];

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const SIGNS = /[&<>"']/g;
const escapeSign = (sign: string) => ESCAPES[sign]!;

function render(content: Content): string {
  if (typeof content === 'string') return content.replace(SIGNS, escapeSign);
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  if (!Array.isArray(content)) return content.source;
  let source = '';
  for (let index = 0; index < content.length; index++) source += render(content[index]!);
  return source;
}

/** A template tag that escapes every string put into it. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  let source = parts[0]!;
  for (let index = 0; index < contents.length; index++)
    source += render(contents[index]!) + parts[index + 1]!;
  return { source };
}

/** Every sign is escaped, so that no text can end the string or the style sheet. */
export function cssString(text: string): Markup {
  const escaped = text.replace(/[^a-z0-9]/gu, (sign) => `\\${sign.codePointAt(0)!.toString(16)} `);
  return html`'${escaped}'`;
}

/** Keeps right-to-left text from reordering the dates and figures beside it. */
export function typed(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

export function paragraphsIn(text: string): string[] {
  return text.split(/[\n\r\u2028\u2029]/).filter((line) => line.trim() !== '');
}

/** Text in full, each paragraph in its own direction. Blank lines are not worth the paper. */
export function passage(text: string, ending: Markup | false = false): Markup {
  const paragraphs = paragraphsIn(text).map(
    (paragraph, index, { length }) =>
      html`<p dir="auto">${paragraph}${index === length - 1 && ending}</p>`,
  );
  return html`<div class="passage">${paragraphs}</div>`;
}

/** Text in full beside its label. */
export function labelled(label: Content, content: Markup): Markup {
  return html`<div class="labelled"><b>${label}</b>${content}</div>`;
}
