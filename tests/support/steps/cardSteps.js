function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

// Made now, because the native driver later gives every new formatter the device's zone.
const FULL_DATE = new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' });

module.exports = {
  answer(label, value) {
    return this.tap(new RegExp(`^${escapeRegExp(label)}, ${value}\\b`), 'radio');
  },

  expectAnswer(label, value) {
    return this.find('radio', new RegExp(`^${escapeRegExp(label)}, ${value}\\b`), {
      checked: true,
    });
  },

  /** Opens one of the last seven days, such as "2027-01-05", from Today's week strip. */
  async openDay(date) {
    await this.tab('Today');
    await this.tap(FULL_DATE.format(new Date(date)));
  },

  /** Taps the tab that is already open. */
  tabAgain(name) {
    return this.tap(name, this.native?.Platform.OS === 'ios' ? 'button' : 'tab');
  },

  /** Goes from a read-only card to its editor. */
  async edit() {
    await this.tap('Edit');
    await this.find('button', 'Complete');
  },

  /** Checks a skill in "All skills", and folds the list again. */
  async checkSkill(label) {
    await this.tap('All skills');
    await this.tap(label, 'checkbox');
    await this.tap('Show fewer');
  },

  async save(button = 'Complete') {
    await this.tap(button);
    await this.see('Saved');
  },

  expectStored(label, words) {
    return this.find('listitem', `${label}: ${words}`);
  },
};
