import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { refreshEnvironment } from '../features/store/sessionThunks';
import { createAppStore } from '../features/store/store';
import type { Services } from '../shared/services/services';
import { ReducedMotionProvider } from '../shared/theme/ReducedMotionProvider';
import { ColorSchemeContext } from '../shared/theme/useTheme';
import { DialogProvider } from '../shared/ui/overlay/DialogProvider';
import { OverlayProvider } from '../shared/ui/overlay/OverlayProvider';
import { ToastProvider } from '../shared/ui/overlay/ToastProvider';
import { LaunchGate } from './LaunchGate';

const createStartedStore = (services: Services) => {
  const store = createAppStore(services);
  store.dispatch(refreshEnvironment());
  return store;
};

type AppProps = { services: Services };

export const App = ({ services }: AppProps) => {
  const [store] = useState(() => createStartedStore(services));
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Provider store={store}>
      <ColorSchemeContext value={colorScheme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ReducedMotionProvider>
              <ToastProvider>
                <OverlayProvider>
                  <DialogProvider>
                    <LaunchGate />
                  </DialogProvider>
                </OverlayProvider>
              </ToastProvider>
            </ReducedMotionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ColorSchemeContext>
    </Provider>
  );
};
