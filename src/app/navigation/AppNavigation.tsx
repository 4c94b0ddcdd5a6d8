import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { RootRoutes } from '../../shared/navigation/routes';
import { useColors } from '../../shared/theme/useTheme';
import { usePreloadedDatePattern } from '../usePreloadedDatePattern';
import { useSyncFailureToast } from '../useSyncFailureToast';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';

export const AppNavigation = () => {
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);
  useSyncFailureToast();
  usePreloadedDatePattern();

  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <RootNavigator />
    </NavigationContainer>
  );
};
