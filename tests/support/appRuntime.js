const { default: Runtime } = require('jest-runtime');

const APP_CODE = /^(?!.*node_modules).*\.tsx?$/;

/** A relaunch needs only the app's own modules afresh. Loading React Native again takes seconds. */
module.exports = class AppRuntime extends Runtime {
  resetModules() {
    for (const path of this._moduleRegistry.keys())
      if (APP_CODE.test(path)) this._moduleRegistry.delete(path);
  }
};
