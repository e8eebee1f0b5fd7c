import { html } from './markup';
import { PAGE } from './pageFit';

// Black on white with rules only: printers drop backgrounds and colour.
export const DOCUMENT_STYLES = html`<style>
@page { margin: ${PAGE.margin}pt; }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: 100%; text-size-adjust: 100%; }
body { margin: 0; color: #000; background: #fff; overflow-wrap: anywhere; word-wrap: break-word;
  font: 9pt/11.5pt -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
h1 { font-size: 17pt; line-height: 1.2; margin: 0; }
h2 { font-size: 11.5pt; line-height: 1.25; margin: 11pt 0 3pt; break-after: avoid; }
h3 { font-size: 10pt; line-height: 1.25; margin: 7pt 0 2pt; break-after: avoid; }
p { margin: 2pt 0; }
ul, ol { margin: 0; padding-left: 16pt; }
header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline;
  border-bottom: 1.5pt solid #000; padding-bottom: 3pt; margin-bottom: 5pt; }
header p { font-size: 11.5pt; line-height: 1.25; font-weight: bold; }
.highlights { display: flex; }
.highlights section { flex: 1; min-width: 0; padding-right: 10pt; }
.highlights ul { padding-left: 0; list-style: none; font-size: 10pt; line-height: 1.3; }
.whole { break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0.75pt 3pt; text-align: left; vertical-align: top; font-weight: normal; }
thead th, .band th { font-weight: bold; }
.comparison { margin-bottom: 6pt; }
.comparison td, .comparison th { border-bottom: 0.5pt solid #999; }
.comparison thead th { border-bottom: 1pt solid #000; vertical-align: bottom; }
.comparison b { white-space: nowrap; }
.week td, .week th { border: 0.5pt solid #777; }
.week td, .week thead th { text-align: center; }
.week thead th { border-bottom: 1pt solid #000; }
.week .band th { border-top: 1pt solid #000; }
.week .notes td { text-align: start; }
.plain { font-weight: normal; }
.entry { margin-top: 3pt; clear: left; }
.entry > b { float: left; width: 90pt; }
.entry > div, .entry > ol { margin-left: 90pt; }
.passage { white-space: pre-wrap; text-align: left; }
.chain { border-top: 0.5pt solid #777; margin-top: 7pt; break-inside: avoid; }
.legend p { margin: 1pt 0; }
@media screen {
  body { max-width: 800px; margin: 0 auto; padding: 16px; font-size: 13px; line-height: 1.35; }
  
  .days { content-visibility: auto; contain-intrinsic-size: auto 900px; }
}
@media screen and (max-width: 560px) {
  body { padding: 12px; }
  .highlights { display: block; }
  .entry > b { float: none; }
  .entry > div, .entry > ol { margin-left: 0; }
  .comparison { display: block; font-size: 12px; margin-bottom: 12px; }
  .comparison thead, .comparison tbody { display: block; }
  .comparison tr { display: grid; grid-template-columns: 3fr 4fr 4fr 68px; border-bottom: 1px solid #999; }
  .comparison tbody tr { grid-auto-flow: column; grid-template-rows: auto 1fr; }
  .comparison tbody th, .comparison td:last-child { grid-row: span 2; }
  .comparison td, .comparison th, .comparison thead th { border: 0; }
  .week { font-size: 11px; }
  .week td, .week thead th { padding: 2px 0; }
  
}
</style>`;
