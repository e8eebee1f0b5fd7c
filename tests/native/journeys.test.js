const { appTest } = require('../support/nativeApp');
const { declareSuites } = require('../support/suites');

declareSuites('journeys', describe, appTest);
