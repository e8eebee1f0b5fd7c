const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** Declares the tests of every file in a folder of tests/, each under its file's name. */
function declareSuites(folder, describe, appTest) {
  const path = join(__dirname, '..', folder);
  for (const file of readdirSync(path))
    describe(file.replace('.js', ''), () => require(join(path, file))(appTest));
}

module.exports = { declareSuites };
