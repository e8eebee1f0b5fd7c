const { appTest } = require('../support/nativeApp');
const { declareSuites } = require('../support/suites');

declareSuites('acceptance', describe, appTest);
