// expo-sqlite on sql.js. The file is `device.database`, whatever its name or folder.
const { device } = require('./fakeDevice');

function connect() {
  const launch = device.launches;
  let isClosed = false;

  async function run(source, action) {
    if (isClosed) throw new Error('Access to closed resource');
    device.statements.push(source);
    await device.beforeSql?.(source);
    // A killed app's pending work never finishes.
    return launch === device.launches ? action() : new Promise(() => {});
  }

  function prepare(source) {
    let hasFailed = false;
    return {
      async executeAsync(params) {
        hasFailed = true;
        const rows = await run(source, () => device.query(source, params));
        hasFailed = false;
        return { getAllAsync: async () => rows, getFirstAsync: async () => rows[0] ?? null };
      },
      // As in a browser, where this is all that is said.
      async finalizeAsync() {
        if (hasFailed) throw new Error('Error finalizing statement');
      },
    };
  }

  const connection = {
    execAsync: (source) => run(source, () => void device.database.exec(source)),
    prepareAsync: async (source) => prepare(source),
    async isInTransactionAsync() {
      try {
        device.database.exec('BEGIN; ROLLBACK');
        return false;
      } catch (error) {
        return /within a transaction/.test(error.message);
      }
    },
    async closeAsync() {
      isClosed = true;
      device.connection = null;
    },
  };
  return (device.connection = connection);
}

const sqlite = {
  defaultDatabaseDirectory: '/documents/SQLite',

  async openDatabaseAsync(...args) {
    device.call('sqlite.open', ...args);
    return connect();
  },

  async deleteDatabaseAsync(...args) {
    device.call('sqlite.delete', ...args);
    if (device.connection) throw new Error('Unable to delete a database that is open');
    device.database = new device.SQL.Database();
  },
};

/** Lets the file grow by so many pages and no more. SQLite itself then reports a full disk. */
function limitFreePages(pages) {
  device.query('VACUUM');
  const [{ page_count: used }] = device.query('PRAGMA page_count');
  device.query(`PRAGMA max_page_count = ${used + pages}`);
}

/** A copy of a database file with 200 bytes overwritten, from `offset` into the page. */
function withDamage(bytes, { page = 1, offset = 0, fill = 0x55 } = {}) {
  const start = (page - 1) * 4096 + offset;
  return Buffer.from(bytes).fill(fill, start, start + 200);
}

module.exports = { sqlite, limitFreePages, withDamage };
