import { AccessibilityInfo } from 'react-native';

// react-native-web lacks these two methods. Like its `announceForAccessibility`, they do nothing.
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions: () => undefined,
  sendAccessibilityEvent: () => undefined,
});
