import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls a view into sight. `KeyboardScrollBody` provides it; elsewhere it does nothing. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);
