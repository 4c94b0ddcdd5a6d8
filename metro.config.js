const { getDefaultConfig } = require('@react-native/metro-config');

// The default config inlines requires, so a module behind a named import, such as the calendar or
// a chart, is evaluated on first use instead of at launch.
module.exports = getDefaultConfig(__dirname);
