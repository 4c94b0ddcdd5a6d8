import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../../features/store/hooks';
import { selectLocale } from '../../features/store/selectors';
import { getDateInputPattern } from '../../shared/dateInput';
import type { RootRoutes } from '../../shared/navigation/routes';
import { useColors } from '../../shared/theme/useTheme';
import { useSyncFailureToast } from '../useSyncFailureToast';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';

export const AppNavigation = () => {
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);
  useSyncFailureToast();

  // The first use of `Intl.DateTimeFormat` is slow, and would otherwise delay the first form.
  const locale = useAppSelector(selectLocale);
  useEffect(() => {
    getDateInputPattern(locale);
  }, [locale]);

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
