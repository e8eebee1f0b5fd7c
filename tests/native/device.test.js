// What only a phone does, and does differently on iOS and Android.
const { appTest } = require('../support/nativeApp');
const { declareSuites } = require('../support/suites');

declareSuites('device', describe, appTest);
