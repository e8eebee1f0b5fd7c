module.exports = {
  async customRange(start, end) {
    await this.tab('Reports');
    await this.tap('Custom', 'radio');
    await this.type('Start date', start);
    await this.type('End date', end);
  },

  /** The text of the document that Print sends out. */
  async printedText() {
    await this.tap('Preview');
    const text = await this.documentText(() => this.tap('Print'));
    await this.tap('Back');
    return text.replace(/\s+/g, ' ');
  },
};
