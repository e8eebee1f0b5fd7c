module.exports = {
  async buyPro() {
    await this.tab('Settings');
    await this.tap('Unlock Pro');
    await this.tap('Buy');
    await this.see('Pro is unlocked.');
  },

  async eraseAll() {
    await this.tab('Settings');
    await this.tap('Erase all data');
    await this.tap('Erase everything');
    await this.tap('I understand');
  },

  async enterPin(pin) {
    for (const digit of pin) await this.tap(digit);
    await this.tap('Enter');
  },

  async setPin(pin) {
    await this.tab('Settings');
    await this.tap('Set a PIN');
    await this.enterPin(pin);
    await this.enterPin(pin);
    await this.find('button', 'Remove lock');
  },
};
