const { testEnvironment } = require("@react-native/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = process.env.TZ;

/** A test sees only a copy of `process.env`, so the real `TZ` has to be set outside its sandbox. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
