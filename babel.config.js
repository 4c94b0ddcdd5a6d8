const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  // The worklets plugin must be the last plugin.
  plugins: ['react-native-worklets/plugin'],
};
