import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

type LoadState<Value> = { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Calls the memoized `loadValue` whenever the route gains focus, keeping the last value meanwhile. */
export const useLoadOnFocus = <Value>(loadValue: () => Promise<Value>) => {
  const [loadState, setLoadState] = useState<LoadState<Value>>({ status: 'loading' });
  const setValue = useCallback((value: Value) => setLoadState({ status: 'loaded', value }), []);
  const reloadValue = useCallback(() => {
    loadValue().then(setValue, () => setLoadState({ status: 'failed' }));
  }, [loadValue, setValue]);
  useFocusEffect(reloadValue);
  return { loadState, setValue, reloadValue };
};
