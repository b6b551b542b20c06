const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/London';

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Lets a test change the time zone. Inside a test, `process.env` is a copy that Node never reads. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setProcessTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
