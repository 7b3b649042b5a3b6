const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

/** jest-expo replaces the global fetch with a stub, and these tests make real requests. */
module.exports = class EnvironmentWithNodeFetch extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
