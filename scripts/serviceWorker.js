const path = require('node:path');
const { generateSW } = require('workbox-build');

/**
 * Lets the exported site in `folder` start with no network. The worker caches the site's own files
 * and nothing else. A new release waits until every page of the old one has closed, so no open page
 * loses a file that it has yet to load.
 */
async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the font and SQLite, which lie under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(folder, 'sw.js'),
  });
  // Each warning is a file left out.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

module.exports = { writeServiceWorker };
