function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

module.exports = {
  answer(label, value) {
    return this.tap(new RegExp(`^${escapeRegExp(label)}, ${value}\\b`), 'radio');
  },

  expectAnswer(label, value) {
    return this.find('radio', new RegExp(`^${escapeRegExp(label)}, ${value}\\b`), {
      checked: true,
    });
  },

  async save(button = 'Complete') {
    await this.tap(button);
    await this.see('Saved');
  },

  expectStored(label, words) {
    return this.find('listitem', `${label}: ${words}`);
  },
};
