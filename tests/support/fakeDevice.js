// The phone, as the Jest tests see it: real SQL (sql.js), real crypto (node:crypto), and plain
// objects for the keychain, files and system dialogs. It outlives a relaunch of the app.
const initSqlJs = require('sql.js');

const device = {
  SQL: null,

  async reset() {
    this.SQL ??= await initSqlJs();
    this.database?.close();
    Object.assign(this, {
      database: new this.SQL.Database(),
      connection: null,
      launches: 0,
      statements: [],
      /** Called with each SQL statement before it runs. It may throw, or return a delay. */
      beforeSql: null,
      /** Names of the device calls that fail. */
      broken: new Set(),
      /** What an injected failure says. Real errors can quote user data. */
      failureText: 'Injected failure',
      calls: [],
      secrets: new Map(),
      files: new Map(),
      shared: [],
      printed: [],
      picked: null,
      printError: null,
      /** `error` is what a prompt that does not pass reports. */
      biometrics: { enrolled: true, passes: false, error: 'user_cancel' },
      isExpoGo: false,
      hasPrivacyModule: true,
      /** While true, the share sheet, print dialog and picker stay up until `closeSheet`. */
      holdsSheets: false,
      sheet: null,
      isPrinting: false,
      keyboard: { height: 0, listeners: new Set() },
    });
  },

  call(name, ...args) {
    this.calls.push({ name, args });
    if (this.broken.has(name)) throw new Error(this.failureText);
  },

  callsTo(name) {
    return this.calls.filter((call) => call.name === name).map((call) => call.args);
  },

  /** Resolves when the user is done with a system sheet. */
  async showSheet(name) {
    if (this.holdsSheets) await new Promise((finish) => (this.sheet = { name, finish }));
  },

  closeSheet() {
    this.sheet.finish();
    this.sheet = null;
  },

  setKeyboardHeight(height) {
    if (height === this.keyboard.height) return;
    this.keyboard.height = height;
    this.keyboard.listeners.forEach((listener) => listener());
  },

  /** Makes the next statement that matches fail, once. */
  failSql(pattern, message = this.failureText) {
    this.beforeSql = (source) => {
      if (!pattern.test(source)) return;
      this.beforeSql = null;
      throw new Error(message);
    };
  },

  query(source, params = []) {
    const statement = this.database.prepare(source, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  },

  /** Every row of every table, for "nothing changed" checks. */
  dump() {
    const tables = this.query("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
    return Object.fromEntries([
      ...tables.map(({ name }) => [name, this.query(`SELECT * FROM ${name}`)]),
      ['version', this.query('PRAGMA user_version')],
    ]);
  },

  /** The file's bytes. sql.js reopens the connection to get them, as a relaunch would. */
  databaseBytes() {
    return Buffer.from(this.database.export());
  },

  killApp() {
    this.launches += 1;
    Object.assign(this, { connection: null, sheet: null, isPrinting: false });
    this.databaseBytes();
  },
};

module.exports = { device };
