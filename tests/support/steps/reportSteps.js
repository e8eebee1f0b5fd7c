/** Matches a row of the Reports tab. `item` is its title, or "Self-harm, urge" for a namesake. */
const rowName = (item, rest = '') =>
  new RegExp(`^${item.replace(/[()+.]/g, '\\$&')}(, [a-z ]+)?: ${rest}`);

module.exports = {
  async choosePeriod(title) {
    await this.tab('Reports');
    await this.tap(title, 'radio');
  },

  async customRange(start, end) {
    await this.choosePeriod('Custom');
    await this.type('Start date', start);
    await this.type('End date', end);
  },

  /** `words` start the row's spoken figure and change: "average 2.0 over 2 answered days". */
  expectFigure(item, words) {
    return this.find('button', rowName(item, words.replaceAll('.', '\\.')));
  },

  /** Opens a row to its chart and details. */
  async openRow(item) {
    await this.tap(rowName(item));
    await this.find('img', / by day\./);
  },

  /** Does `work` on the Review screen, and returns to the tab. */
  async inReview(work) {
    await this.tab('Reports');
    await this.tap('Review');
    await work();
    await this.tap('Back');
  },

  includeChains() {
    return this.inReview(() => this.tap('Include chains', 'switch'));
  },

  nameReport(name) {
    return this.inReview(() => this.type('Name or initials', name));
  },

  /** The text of the document that Print sends out. */
  async printedText() {
    await this.tap('Preview');
    const text = await this.documentText(() => this.tap('Print'));
    await this.tap('Back');
    return text.replace(/\s+/g, ' ');
  },
};
