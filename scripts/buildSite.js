const path = require('node:path');
const { addLaunchHints } = require('./launchHints');
const { installIfMissing, ROOT, run } = require('./run');

/** Exports the site as it is published. Resolves to its folder. */
async function buildSite(exportOptions = []) {
  const folder = path.join(ROOT, 'dist');
  installIfMissing();
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', folder, ...exportOptions]);
  addLaunchHints(folder);
  // Workbox may only just have been installed.
  await require('./serviceWorker').writeServiceWorker(folder);
  return folder;
}

module.exports = { buildSite };

if (require.main === module) buildSite(process.argv.slice(2));
