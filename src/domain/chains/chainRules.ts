import { CHAIN_LINK_MAX } from '../../lib/limits';
import { lengthProblem } from '../../lib/text';
import type { ChainForm, ChainListRow, ChainSummary, StoredChain } from '../../types/chain';
import type { Day, Instant, Item, SaveStatus } from '../../types/diary';

export function blankChain(id: string, date: Day | null): ChainForm {
  return {
    id,
    title: '',
    date,
    targetItemId: null,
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
  return {
    ...blankChain(stored.id, null),
    ...fields,
    links: links.map(({ id, text }) => ({ id, text })),
  };
}

/** Every form grows from blankChain, so their keys are in one order. */
export function sameChainForm(a: ChainForm, b: ChainForm): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Losing the link that is the change point clears the change point. */
export function withLinks(form: ChainForm, links: ChainForm['links']): ChainForm {
  const isKept = links.some((link) => link.id === form.changePointLinkId);
  return { ...form, links, changePointLinkId: isKept ? form.changePointLinkId : null };
}

export function linkProblem(text: string, index: number): string | null {
  return lengthProblem(`Link ${index + 1}`, text, CHAIN_LINK_MAX);
}

export function chainProblem(form: ChainForm): string | null {
  return form.links.map((link, index) => linkProblem(link.text, index)).find(Boolean) ?? null;
}

/** A chain keeps the label that its behavior had when the two were first saved together. */
export function targetLabel(item: Item, stored: StoredChain | null): string {
  return (stored?.targetItemId === item.id ? stored.targetLabelSnapshot : null) ?? item.label;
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
export function chainListRows(saved: ChainSummary[], unsaved: ChainForm[]): ChainListRow[] {
  const neverSaved = unsaved
    .filter((form) => !saved.some((chain) => chain.id === form.id))
    .map(({ id, title, date }) => ({ id, title, date, targetLabelSnapshot: null, status: null }));
  return [...neverSaved, ...saved].map((chain) => ({
    ...chain,
    hasUnsaved: unsaved.some((form) => form.id === chain.id),
  }));
}
