const { appTest, test } = require('../support/browserTest');
const { declareSuites } = require('../support/suites');

declareSuites('acceptance', test.describe, appTest);
