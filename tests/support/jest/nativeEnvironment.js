const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const { fetchWithoutKeepAlive } = require('./connections');

/** Keeps Node's `fetch` available, because Expo's replacement needs a native module. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetchWithoutKeepAlive;
  }
};
