import { shortDate } from '../../../lib/dayLabels';
import type { StoredChain } from '../../../types/chain';
import { CHAIN_SECTION_TITLES, chainTitle, type ChainSection } from '../../chains/chainWording';
import { html, passage, typed, type Markup } from './markup';

function part(title: string, content: Markup | false): Markup {
  return html`<div class="entry"><b>${title}</b>${content || html`<div>Not filled in.</div>`}</div>`;
}

function chainHtml(chain: StoredChain): Markup {
  const section = (name: ChainSection) =>
    part(CHAIN_SECTION_TITLES[name], chain[name].trim() !== '' && passage(chain[name]));
  const links = chain.links.map(
    ({ id, text }) =>
      html`<li class="passage">${id === chain.changePointLinkId && html`<b>Change point: </b>`}${typed(text)}</li>`,
  );
  const { date, targetLabelSnapshot: target } = chain;
  return html`<section class="chain"><h3>${typed(chainTitle(chain))}</h3>
<p>${date && shortDate(date)}${target !== null && html` · Target behavior: ${typed(target)}`}</p>
${section('vulnerabilities')}${section('promptingEvent')}${part('Links', links.length > 0 && html`<ol>${links}</ol>`)}
${section('consequences')}${section('solutionSkills')}${section('differentResponse')}</section>`;
}

export function chainsHtml(chains: StoredChain[]): Markup {
  const none = html`<p>No completed chains are dated in this period.</p>`;
  return html`<h2>Behavior chains</h2>${chains.length > 0 ? chains.map(chainHtml) : none}`;
}
