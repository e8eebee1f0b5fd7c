const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { seededDevice } = require('./seededDevice');

/**
 * Things a user does, written once on top of a driver's taps and keys. The browser and the native
 * drivers extend this, so that one journey runs on all three platforms.
 */
class AppSteps {
  async firstRun(options) {
    await this.launch(options);
    await this.tap('I understand');
    await this.find('button', 'Complete');
  }

  /** Starts on a device that already holds `backup`. With `locked`, the PIN is 2580. */
  async startWith(backup, { pro = false, locked = false, ...options } = {}) {
    await this.putOnDevice(await seededDevice(backup, { pro, locked }));
    await this.launch(options);
    await this.find('button', locked ? 'Enter' : 'Crisis help');
  }
}

const STEPS = join(__dirname, 'steps');
for (const file of readdirSync(STEPS))
  Object.assign(AppSteps.prototype, require(join(STEPS, file)));

module.exports = { AppSteps, NOON: '2027-01-06T17:00:00Z', ZONE: 'America/New_York' };
