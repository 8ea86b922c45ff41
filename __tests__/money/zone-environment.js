const {TestEnvironment} = require('jest-environment-node');

const setTimeZone = zone => {
  if (zone === undefined) {
    delete process.env.TZ;
  } else {
    process.env.TZ = zone;
  }
};

/** A test sees only a copy of process.env, so the real time zone is set from out here. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.ownZone = process.env.TZ;
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.ownZone);
    await super.teardown();
  }
};
