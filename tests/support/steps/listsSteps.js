module.exports = {
  async openItems(kindTitle = 'Emotions') {
    await this.tab('Settings');
    await this.tap('Items');
    await this.tap(kindTitle, 'radio');
  },

  async addItem(noun, label) {
    await this.tap(`Add ${noun}`);
    await this.type('Name', label);
    await this.tap('Add');
    await this.see(label);
  },

  async renameItem(from, to) {
    await this.tap(`Rename ${from}`);
    await this.type('Name', to);
    await this.tap('Rename');
    await this.find('button', `Rename ${to}`);
  },

  /** Opens the read-only card of a day such as "January 6". */
  async openInHistory(day) {
    await this.tab('History');
    await this.tap(new RegExp(`^Card of \\w+, ${day},`));
  },
};
