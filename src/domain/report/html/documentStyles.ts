import { cssString, html } from './markup';
import { LINE, PAGE } from './pageFit';

// Printers drop backgrounds, so everything shows by weight, outline and rules.
// WebKit alone knows -webkit-hyphens. It is given its margins by the print job, and must not add these.
// It also never breaks a flex box across pages, hence the floats beside long text.
// A chain's heading reaches 40 px into what follows, so that it never ends a page.
// On a phone each row folds in two: the name and figures, then the days, which alone have a header.
export const documentStyles = (footer: string) => html`<style>
@supports not (-webkit-hyphens: none) {
  @page { margin: ${PAGE.margin}pt;
    font: 9pt Roboto, Arial, sans-serif; color: #555;
    @bottom-left { content: ${cssString(footer)}; }
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); white-space: nowrap; } }
  @page :first { @bottom-left { content: none; } }
  .signature { display: none; }
  @media print { table { --taller-page: 1px; } }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; text-size-adjust: 100%; }
body { color: #000; background: #fff; overflow-wrap: anywhere;
  font: 9pt/${LINE}px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
small { font-size: inherit; font-weight: normal; }
.quiet, td small, thead small, .legend, .signature { color: #555; }
.whole, tr { break-inside: avoid; page-break-inside: avoid; }
.unit { display: inline-block; }

header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; column-gap: 12px;
  border-bottom: 2px solid #000; padding-bottom: 3px; margin-bottom: 4px; }
h1 { font-size: 14pt; line-height: 20px; }
h1 small { font-size: 10.5pt; line-height: 16px; font-weight: bold; margin-left: 6px; }
h2 { font-size: 10.5pt; line-height: 16px; padding: 14px 0 4px; }
h2 small, h3 small { margin-left: 4px; }
.chain > .whole::after { content: ''; display: block; height: 40px; margin-bottom: -40px; }
h3 { font-size: inherit; }
.chain h3 { padding-top: 4px; margin-top: 6px; border-top: 1px solid #000; }

.labelled { padding: 2px 0 0 var(--label); }
.labelled > b { float: left; margin-left: calc(-1 * var(--label)); }
.daily { --label: 52px; }
.topic { --label: 92px; }
.chain { --label: 122px; }
.signature { margin-left: 8px; }
.chain > p { text-align: right; }
.passage { white-space: pre-wrap; }
ol { padding-left: 26px; }
.daily, .remark, .legend, .crowded, table ~ .topic { margin-top: 4px; }

.earlier { border: 1.5px solid #000; border-radius: 3px; padding: 2px 5px; margin-top: 5px; }
.headline { display: flex; column-gap: 16px; margin-top: 5px; }
.headline section { flex: 1; min-width: 0; }
.headline h2 { font-size: inherit; line-height: inherit; padding: 0; }
.earlier h3, .earlier ~ .headline h3 { font-weight: normal; color: #555; }
dt { padding-left: 8px; text-indent: -8px; }
dl { display: grid; grid-template-columns: fit-content(50%) 1fr; column-gap: 8px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
.card { margin-top: calc(3 * var(--row) - 41px); }
th, td { padding: 0; border-bottom: 1px solid #ccc; text-align: center; font-weight: normal; }
tbody tr { height: calc(var(--row) + var(--taller-page, 0px)); }
tbody th { text-align: left; padding-right: 4px; }
thead th, thead td { font-weight: bold; vertical-align: top; border-bottom-color: #000; }
thead small { display: block; }
.band th, .notes th, .cards th { font-weight: bold; }
tbody:last-child tr:last-child > * { border-bottom-color: #000; }
.figure { text-align: right; }
.figure:nth-last-child(3), .all { border-left: 1px solid #000; }
.all { text-align: center; }
.flagged { display: inline-block; line-height: 12px; padding: 0 3px; border: 1px solid #000; border-radius: 8px;
  vertical-align: top; white-space: nowrap; word-spacing: -1px; }
td.marks { padding-right: 4px; }
th.marks { vertical-align: bottom; text-align: left; padding-right: 4px; }
th.marks div { display: flex; white-space: nowrap; }
th.marks small { flex: 1; text-align: center; }
.marks svg { display: block; width: 100%; }
.keys { display: flex; flex-wrap: wrap; column-gap: 10px; }
.keys svg { vertical-align: -1px; margin-right: 3px; }
.soft { fill: #777; }
.outline { fill: none; stroke: #000; stroke-width: 0.9; }
.weeks { stroke: #ccc; }

@media screen {
  body { max-width: 750px; margin: 0 auto; padding: 16px; line-height: 18px; }
  .flagged { line-height: 16px; border-radius: 9px; }
  .signature { display: none; }
  .later { content-visibility: auto; contain-intrinsic-size: auto 900px; }
}
@media screen and (max-width: 660px) {
  body { padding: 12px 8px; font-size: 14px; line-height: 20px; }
  header, .headline, table, thead, tbody, .day span { display: block; }
  h1 small, h2 small { display: block; margin: 2px 0; }
  h2 { font-size: 16px; padding-top: 24px; }
  .topic, .headline:not(.earlier) section, .earlier, .crowded, .daily, .remark, .legend, .card { margin-top: 12px; }
  .earlier { padding: 6px 8px; }
  .earlier h3 { margin-top: 6px; }
  .earlier p > b:first-child, .earlier p > .unit { display: block; }
  .daily { --label: 58px; }
  .topic .labelled, .chain .labelled { padding: 6px 0 0; }
  .topic .labelled > b, .chain .labelled > b { float: none; margin: 0; }
  table { width: auto !important; line-height: 18px; }
  colgroup, .notes .all, thead .figure, thead td { display: none; }
  thead { position: sticky; top: 0; background: #fff; }
  tr, tbody tr { display: flex; flex-wrap: wrap; height: auto; padding: 4px 0; }
  thead tr { border-bottom: 1px solid #000; }
  th, td, tbody:last-child tr:last-child > *, .figure:nth-last-child(3), .all { border: 0; }
  tr > * { order: 1; flex: 1 1 14%; font-size: 12px; overflow-wrap: normal; }
  .day, th.marks, tbody td:not(.figure) { padding: 3px 0; background: #f2f2f2; box-shadow: -1px 0 #fff; }
  .week tr > * { flex: 0 0 calc(100% / 7); }
  table tr > :first-child:first-child { order: 0; flex: 1 1 100%; font-size: inherit; overflow-wrap: anywhere; }
  .card tr:not(.notes) > :first-child { flex-basis: calc(100% - 180px); }
  tr > .figure { order: 0; flex: none; width: 52px; }
  tr > .figure:not(.all):nth-last-child(2) { width: 76px; color: #555; }
  tr > .figure:not(.all):nth-last-child(2)::before { content: 'was '; }
  tr > .all { width: 180px; text-align: right; }
  tr > .marks { flex-basis: 100%; padding-right: 0; }
  tbody .band { margin-top: 12px; border-bottom: 1px solid #ccc; }
  .flagged { padding: 0 2px; white-space: normal; }
}
</style>`;
