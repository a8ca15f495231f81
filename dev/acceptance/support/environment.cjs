// Gives each test file the real server. It is loaded outside Jest's sandbox, which cannot run it.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let testing;

module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { tsImport } = await import('tsx/esm/api');
    testing ??= await tsImport('../../testing/index.ts', __filename);
    this.server = await testing.startTestServer();
    this.global.serverSide = testing;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
