import { shortDate } from '../../../lib/dayLabels';
import type { StoredChain } from '../../../types/chain';
import { CHAIN_SECTION_TITLES, chainTitle, type ChainSection } from '../../chains/chainWording';
import { html, labelled, passage, typed, type Markup } from './markup';

/** A chain with less markup than this takes well under half a page, so it is kept whole. */
const SHORT_CHAIN = 2400;

function chainHtml(chain: StoredChain, heading: Markup | false): Markup {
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
<h3>${typed(chainTitle(chain))} <small>${date && shortDate(date)}${target !== null && html` · ${typed(target)}`}</small></h3></div>${body}</section>`;
}

export function chainsHtml(chains: StoredChain[], heading: Markup): Markup {
  if (chains.length === 0)
    return html`<p class="remark">No completed chain is dated in this period.</p>`;
  return html`${chains.map((chain, index) => chainHtml(chain, index === 0 && heading))}`;
}
