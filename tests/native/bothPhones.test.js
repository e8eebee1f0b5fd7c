// One file, because each loads React Native anew.
const { appTest } = require('../support/nativeApp');
const { declareSuites } = require('../support/suites');

declareSuites('acceptance', describe, appTest);
declareSuites('device', describe, appTest);
