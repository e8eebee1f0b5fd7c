import { shortDate } from '../../../lib/dayLabels';
import type { StoredChain } from '../../../types/chain';
import type { Report } from '../../../types/report';
import { CHAIN_SECTION_TITLES, chainTitle, type ChainSection } from '../../chains/chainWording';
import { html, labelled, passage, typed, type Markup } from './markup';
import { LINE } from './pageFit';
import type { Piece } from './pageFlow';
import { signature, tableTitle } from './titles';

/** A chain with less markup than this takes well under half a page, so it is kept whole. */
const SHORT_CHAIN = 2400;
const USUAL_CHAIN_HEIGHT = 16 * LINE;

function chainHtml(chain: StoredChain, heading: Markup | false, signed: Markup): Markup {
  const section = (name: ChainSection) =>
    chain[name].trim() !== '' && labelled(CHAIN_SECTION_TITLES[name], passage(chain[name]));
  const links = chain.links.map(
    ({ id, text }) =>
      html`<li>${passage(text)}${id === chain.changePointLinkId && html`<b class="flagged">Change point</b>`}</li>`,
  );
  const { date, targetLabelSnapshot: target } = chain;
  const body = html`${section('vulnerabilities')}${section('promptingEvent')}${links.length > 0 && labelled('Links', html`<ol>${links}</ol>`)}
${section('consequences')}${section('solutionSkills')}${section('differentResponse')}`;
  return html`<section class="chain${body.source.length < SHORT_CHAIN && ' whole'}"><div class="whole">${heading}
<h3>${typed(chainTitle(chain))} <small>${date && shortDate(date)}${target !== null && html` · ${typed(target)}`}</small></h3></div>${body}<p>${signed}</p></section>`;
}

export function chainsPiece({ chains, current }: Report, name: string): Piece {
  const title = tableTitle('Behavior chains', name, current).markup;
  const markup =
    chains.length > 0
      ? html`${chains.map((chain, index) => chainHtml(chain, index === 0 && title, signature(name, current)))}`
      : html`<p class="remark">No completed chain is dated in this period.</p>`;
  const start = chains.length > 0 ? USUAL_CHAIN_HEIGHT : 2 * LINE;
  return { start, height: start * Math.max(1, chains.length), draw: () => markup };
}
