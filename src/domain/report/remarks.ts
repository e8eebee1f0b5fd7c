import type { Report } from '../../types/report';

/** What stands below the rows, on the tab and in the document. None is empty. */
export function remarksOn({
  previousOnly,
  cardChanges,
}: Report): { title: string; text: string }[] {
  const textsOf = (parts: { text: string }[]) => parts.map((part) => part.text);
  const earlierItems = textsOf(previousOnly).join('; ');
  return [
    { title: 'Only in the period before', text: earlierItems && `${earlierItems}.` },
    { title: 'Card changes', text: textsOf(cardChanges).join(' ') },
  ].filter(({ text }) => text !== '');
}
