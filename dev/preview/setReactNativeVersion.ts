import { Platform } from 'react-native';

// From React Native 0.87, react-native-gifted-charts draws gradients without
// react-native-linear-gradient, which has no web build. This must run before the chart is imported.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
