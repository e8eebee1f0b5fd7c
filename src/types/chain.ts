import type { Chain, ChainLink } from './diary';

export interface StoredChain extends Chain {
  links: ChainLink[];
}

/** What the editor holds. It is also the stored shape of unsaved work: changing it needs a migration. */
export interface ChainForm extends Omit<Chain, 'targetLabelSnapshot' | 'status' | 'updatedAt'> {
  links: Pick<ChainLink, 'id' | 'text'>[];
}

/** What a new chain is about, filled in before its editor opens. */
export type ChainStart = Pick<Chain, 'date' | 'targetItemId'>;

export type ChainSummary = Pick<
  Chain,
  'id' | 'title' | 'date' | 'targetItemId' | 'targetLabelSnapshot' | 'status'
>;

export interface ChainListRow extends Omit<ChainSummary, 'status'> {
  /** Null for a chain that was started but never saved. */
  status: Chain['status'] | null;
  hasUnsaved: boolean;
}
