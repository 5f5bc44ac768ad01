const { TestEnvironment } = require('jest-environment-node');

const { fetchWithoutKeepAlive } = require('./connections');

module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.fetch = fetchWithoutKeepAlive;
    // A test's own `process.env` is a copy, so only the environment can change the time zone.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
