module.exports = {
  async pickFile(file, mimeType) {
    await this.tab('Settings');
    await this.offerFile(file, () => this.tap('Restore backup'), mimeType);
  },

  async restore(file, passphrase) {
    await this.pickFile(file);
    if (passphrase) {
      await this.type('Backup passphrase', passphrase);
      await this.tap('Open backup');
    }
    await this.tap('Replace my data');
    await this.see(/^Restored /);
  },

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
  },
};
