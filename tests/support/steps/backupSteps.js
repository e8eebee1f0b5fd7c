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

  /** Goes as far as the last tap of an export, and resolves to the name of that button. */
  async prepareExport(passphrase) {
    await this.tab('Settings');
    await this.tap('Export backup');
    if (!passphrase) return 'Export without a passphrase';
    await this.tap('Export with a passphrase');
    await this.type('Passphrase', passphrase);
    await this.type('Repeat passphrase', passphrase);
    return 'Encrypt and export';
  },

  async exportBackup(passphrase) {
    const button = await this.prepareExport(passphrase);
    const text = await this.exportedText(() => this.tap(button));
    await this.see(passphrase ? /^Backup made with a/ : /^Backup made without a/);
    return JSON.parse(text);
  },
};
