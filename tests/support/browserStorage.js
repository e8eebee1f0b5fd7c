// In a browser, expo-sqlite keeps a pool of files. Each has a 4,096-byte header: the path of the
// database in it, then at byte 512 its open flags and a digest of both.
const header = (path, flagsAndDigest) => {
  const bytes = Buffer.alloc(4096);
  bytes.write(path);
  bytes.write(flagsAndDigest, 512, 'hex');
  return bytes;
};
const DIARY_HEADER = header('/diary.db', '00000106d67a288d94ed949c');
const FREE_FILE = header('', '00000000805fccfe37c0ceac');
const FREE_FILES = 5;

/** Replaces what the site has stored with this database file and these secrets. It closes the app. */
async function putInBrowser(page, url, { bytes, secrets = {} }) {
  const pool = [Buffer.concat([DIARY_HEADER, bytes]), ...Array(FREE_FILES).fill(FREE_FILE)];
  // Any file of the site that does not start the app.
  await page.goto(`${url}metadata.json`);
  await page.evaluate(
    async ([files, stored]) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
      for await (const name of folder.keys()) await folder.removeEntry(name);
      const write = async (base64, index) => {
        const file = await folder.getFileHandle(`seeded${index}`, { create: true });
        await (await fetch(`data:;base64,${base64}`)).body.pipeTo(await file.createWritable());
      };
      await Promise.all(files.map(write));
      Object.assign(localStorage, stored);
    },
    [pool.map((file) => file.toString('base64')), secrets],
  );
}

module.exports = { putInBrowser };
