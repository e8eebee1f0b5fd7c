/**
 * Things a user does, written once on top of a driver's taps and keys. The browser and the native
 * drivers extend this, so that one journey runs on all three platforms.
 */
class AppSteps {
  async firstRun(options) {
    await this.launch(options);
    await this.tap('I understand');
    await this.find('button', 'Complete');
  }

  /** Starts on a diary that was restored from `backup`. */
  async startWith(backup, { pro = false, ...options } = {}) {
    await this.firstRun(options);
    if (pro) await this.buyPro();
    await this.restore(backup);
  }

  answer(label, value) {
    return this.tap(new RegExp(`^${escapeRegExp(label)}, ${value}\\b`), 'radio');
  }

  expectAnswer(label, value) {
    return this.find('radio', new RegExp(`^${escapeRegExp(label)}, ${value}\\b`), {
      checked: true,
    });
  }

  async save(button = 'Complete') {
    await this.tap(button);
    await this.see('Saved');
  }

  async buyPro() {
    await this.tab('Settings');
    await this.tap('Unlock Pro');
    await this.tap('Buy');
    await this.see('Pro is unlocked.');
  }

  async restore(file, passphrase) {
    await this.tab('Settings');
    await this.pickFile(file);
    if (passphrase) {
      await this.type('Backup passphrase', passphrase);
      await this.tap('Open backup');
    }
    await this.tap('Replace my data');
    await this.see(/^Restored /);
  }

  async exportBackup(passphrase) {
    await this.tab('Settings');
    if (passphrase) {
      await this.tap('Encrypt with a passphrase', 'switch');
      await this.type('Passphrase', passphrase);
      await this.type('Repeat passphrase', passphrase);
    }
    const text = await this.exportedText(() => this.tap('Export backup'));
    await this.see(/^Backup made/);
    return JSON.parse(text);
  }

  async eraseAll() {
    await this.tab('Settings');
    await this.tap('Erase all data');
    await this.tap('Erase everything');
    await this.tap('I understand');
  }

  async openItems(kindTitle = 'Emotions') {
    await this.tab('Settings');
    await this.tap('Items');
    await this.tap(kindTitle, 'radio');
  }

  async addItem(noun, label) {
    await this.tap(`Add ${noun}`);
    await this.type('Name', label);
    await this.tap('Add');
    await this.see(label);
  }

  async renameItem(from, to) {
    await this.tap(`Rename ${from}`);
    await this.type('Name', to);
    await this.tap('Rename');
    await this.find('button', `Rename ${to}`);
  }

  /** Opens the read-only card of a day such as "January 6". */
  async openInHistory(day) {
    await this.tab('History');
    await this.tap(new RegExp(`^Card of \\w+, ${day},`));
  }

  expectStored(label, words) {
    return this.find('listitem', `${label}: ${words}`);
  }

  async enterPin(pin) {
    for (const digit of pin) await this.tap(digit);
    await this.tap('Enter');
  }

  async setPin(pin) {
    await this.tab('Settings');
    await this.tap('Set a PIN');
    await this.enterPin(pin);
    await this.enterPin(pin);
    await this.find('button', 'Remove lock');
  }

  async customRange(start, end) {
    await this.tab('Reports');
    await this.tap('Custom', 'radio');
    await this.type('Start date', start);
    await this.type('End date', end);
  }

  /** The text of the document that Print sends out. */
  async printedText() {
    await this.tap('Preview');
    const text = await this.documentText(() => this.tap('Print'));
    await this.tap('Back');
    return text.replace(/\s+/g, ' ');
  }
}

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

module.exports = { AppSteps, NOON: '2027-01-06T17:00:00Z', ZONE: 'America/New_York' };
