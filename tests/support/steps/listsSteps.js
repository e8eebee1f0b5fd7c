module.exports = {
  async openItems(kindTitle = 'Emotions') {
    await this.tab('Settings');
    await this.tap('Items');
    await this.tap(kindTitle, 'radio');
  },

  async addItem(noun, label) {
    await this.tap(`Add ${noun}`);
    await this.nameItem(label, 'Add');
  },

  /** Finishes the name dialog with Add, Rename or Replace. */
  async nameItem(label, action) {
    await this.type('Name', label);
    await this.tap(action);
    await this.expectCount('button', action, 0);
    await this.see(label);
  },

  editItem(label) {
    return this.tap(`Rename or replace ${label}`);
  },

  async renameItem(from, to) {
    await this.editItem(from);
    await this.nameItem(to, 'Rename');
  },

  async replaceItem(from, to) {
    await this.editItem(from);
    await this.nameItem(to, 'Replace');
  },

  async archiveItem(label) {
    await this.tap(`Archive ${label}`);
    await this.find('button', `Unarchive ${label}`);
  },

  /** Opens the read-only card of a day such as "January 6". */
  async openInHistory(day) {
    await this.tab('History');
    await this.tap(new RegExp(`^Card of \\w+, ${day},`));
  },
};
