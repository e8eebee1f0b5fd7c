import { groupBy } from '../../lib/lists';
import type { ChainSummary, StoredChain } from '../../types/chain';
import type { Chain, ChainLink, Day, DayRange, DiaryTables } from '../../types/diary';
import type { Sql } from '../db/connection';
import { insertRows, selectRows, type Table } from '../db/tables';

type ChainTables = Pick<DiaryTables, 'chains' | 'chainLinks'>;

const CHAINS: Table<Chain> = {
  name: 'chains',
  fields: [
    'id',
    'title',
    'date',
    'targetItemId',
    'targetLabelSnapshot',
    'vulnerabilities',
    'promptingEvent',
    'consequences',
    'changePointLinkId',
    'solutionSkills',
    'differentResponse',
    'status',
    'updatedAt',
  ],
  flags: [],
};

const CHAIN_LINKS: Table<ChainLink> = {
  name: 'chain_links',
  fields: ['id', 'chainId', 'position', 'text'],
  flags: [],
};

export async function readChainTables(
  sql: Sql,
  where = '',
  params: string[] = [],
): Promise<ChainTables> {
  const ofTheseChains = `WHERE chain_id IN (SELECT id FROM chains ${where}) ORDER BY chain_id, position`;
  return {
    chains: await selectRows(sql, CHAINS, `${where} ORDER BY date, updated_at, id`, params),
    chainLinks: await selectRows(sql, CHAIN_LINKS, ofTheseChains, params),
  };
}

function joined({ chains, chainLinks }: ChainTables): StoredChain[] {
  const links = groupBy(chainLinks, (link) => link.chainId);
  return chains.map((chain) => ({ ...chain, links: links.get(chain.id) ?? [] }));
}

export async function readChain(sql: Sql, id: string): Promise<StoredChain | null> {
  return joined(await readChainTables(sql, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function readChainsIn(sql: Sql, { start, end }: DayRange): Promise<StoredChain[]> {
  return joined(await readChainTables(sql, 'WHERE date BETWEEN ? AND ?', [start, end]));
}

const SUMMARIES = `SELECT id, title, date, target_item_id AS targetItemId,
  target_label_snapshot AS targetLabelSnapshot, status FROM chains`;

/** Newest first. */
export function readChainSummaries(sql: Sql): Promise<ChainSummary[]> {
  return sql.getAllAsync(
    `${SUMMARIES} ORDER BY coalesce(date, date(updated_at)) DESC, updated_at DESC`,
  );
}

/** One day's chains, and those of any day that have unsaved changes, both found by index. */
export function readChainSummariesFor(sql: Sql, date: Day): Promise<ChainSummary[]> {
  return sql.getAllAsync(
    `${SUMMARIES} WHERE date = ? OR id IN (SELECT key FROM unsaved_work WHERE subject = 'chain')
     ORDER BY updated_at DESC`,
    [date],
  );
}

export async function insertChains(sql: Sql, { chains, chainLinks }: ChainTables): Promise<void> {
  await insertRows(sql, CHAINS, chains);
  await insertRows(sql, CHAIN_LINKS, chainLinks);
}

export async function deleteChain(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM chains WHERE id = ?', [id]);
}
