import { CHAIN_LINK_MAX, CHAIN_SECTION_MAX, CHAIN_TITLE_MAX } from '../../lib/limits';
import { characterCount, exceeds, lengthProblem } from '../../lib/text';
import type {
  ChainForm,
  ChainListRow,
  ChainStart,
  ChainSummary,
  StoredChain,
} from '../../types/chain';
import type { Instant, Item, SaveStatus } from '../../types/diary';
import { CHAIN_TEXT_TITLES, type ChainText } from './chainWording';

const TEXTS = Object.keys(CHAIN_TEXT_TITLES) as ChainText[];
const FIELDS = [...TEXTS, 'date', 'targetItemId', 'changePointLinkId'] as const;

export function blankChain(id: string, { date, targetItemId }: ChainStart): ChainForm {
  return {
    id,
    title: '',
    date,
    targetItemId,
    vulnerabilities: '',
    promptingEvent: '',
    links: [],
    consequences: '',
    changePointLinkId: null,
    solutionSkills: '',
    differentResponse: '',
  };
}

export function chainFormOf(stored: StoredChain): ChainForm {
  const { targetLabelSnapshot, status, updatedAt, links, ...fields } = stored;
  return { ...fields, links: links.map(({ id, text }) => ({ id, text })) };
}

export function sameChainForm(a: ChainForm, b: ChainForm): boolean {
  return (
    FIELDS.every((field) => a[field] === b[field]) &&
    a.links.length === b.links.length &&
    a.links.every(
      ({ id, text }, index) => id === b.links[index]?.id && text === b.links[index].text,
    )
  );
}

/** Losing the link that is the change point clears the change point. */
export function withLinks(form: ChainForm, links: ChainForm['links']): ChainForm {
  const isKept = links.some((link) => link.id === form.changePointLinkId);
  return { ...form, links, changePointLinkId: isKept ? form.changePointLinkId : null };
}

export function linkProblem(text: string, index: number): string | null {
  return lengthProblem(`Link ${index + 1}`, text, CHAIN_LINK_MAX);
}

/** Format 1 had no limits. A longer text stored under it keeps room to be edited. */
export function textLimit(name: ChainText, stored: StoredChain | null): number {
  const limit = name === 'title' ? CHAIN_TITLE_MAX : CHAIN_SECTION_MAX;
  return stored && exceeds(stored[name], limit) ? characterCount(stored[name]) + limit : limit;
}

export function textProblem(name: ChainText, text: string, limit: number): string | null {
  return lengthProblem(`“${CHAIN_TEXT_TITLES[name]}”`, text, limit);
}

export function chainProblem(form: ChainForm, stored: StoredChain | null): string | null {
  const problems = [
    ...TEXTS.map((name) => textProblem(name, form[name], textLimit(name, stored))),
    ...form.links.map((link, index) => linkProblem(link.text, index)),
  ];
  return problems.find(Boolean) ?? null;
}

/** A chain keeps the label that its behavior had when the two were first saved together. */
function targetLabel(item: Item, stored: StoredChain | null): string {
  return (stored?.targetItemId === item.id ? stored.targetLabelSnapshot : null) ?? item.label;
}

/** The active behaviors, and an archived one for as long as the chain is linked to it. */
export function targetChoices(
  items: Item[],
  linkedIds: (string | null | undefined)[],
  stored: StoredChain | null,
): { value: string; title: string }[] {
  return items
    .filter((item) => item.kind === 'target' && (!item.archived || linkedIds.includes(item.id)))
    .map((item) => ({ value: item.id, title: targetLabel(item, stored) }));
}

interface Save {
  form: ChainForm;
  status: SaveStatus;
  stored: StoredChain | null;
  items: Item[];
  now: Instant;
}

export function savedChain({ form, status, stored, items, now }: Save): StoredChain {
  const writtenLinks = form.links.filter((link) => link.text.trim() !== '');
  const target = items.find((item) => item.id === form.targetItemId);
  return {
    ...withLinks(form, writtenLinks),
    links: writtenLinks.map((link, position) => ({ ...link, chainId: form.id, position })),
    targetLabelSnapshot: target ? targetLabel(target, stored) : null,
    status,
    updatedAt: now,
  };
}

/** Chains that were never saved come first, so that they are not forgotten. */
export function chainListRows(
  saved: ChainSummary[],
  unsaved: ChainForm[],
  items: Item[] = [],
): ChainListRow[] {
  const neverSaved = unsaved
    .filter((form) => !saved.some((chain) => chain.id === form.id))
    .map(({ id, title, date, targetItemId }) => {
      const targetLabelSnapshot = items.find((item) => item.id === targetItemId)?.label ?? null;
      return { id, title, date, targetItemId, targetLabelSnapshot, status: null };
    });
  return [...neverSaved, ...saved].map((chain) => ({
    ...chain,
    hasUnsaved: unsaved.some((form) => form.id === chain.id),
  }));
}
