import type { AppStore } from '../../features/store/store';

/** Outlasts a screen transition, which takes 450 ms on Android 13 and later. */
export const UNFOCUSED_UPDATE_DELAY_MS = 500;

export type ScreenFocus = {
  isFocused(): boolean;
  addListener(eventName: 'focus', listener: () => void): () => void;
};

/**
 * Returns `store` with notifications that wait while the screen is unfocused, so that a write
 * renders only the visible screen. They are delayed instead of dropped, because a back swipe reveals
 * a screen before it has focus. `getState` is always current.
 */
export const createScreenStore = (store: AppStore, screenFocus: ScreenFocus): AppStore => ({
  ...store,
  subscribe: listener => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const notifyListener = () => {
      clearTimeout(timer);
      if (screenFocus.isFocused()) {
        listener();
      } else {
        timer = setTimeout(listener, UNFOCUSED_UPDATE_DELAY_MS);
      }
    };
    const unsubscribeFromStore = store.subscribe(notifyListener);
    const unsubscribeFromFocus = screenFocus.addListener('focus', notifyListener);
    return () => {
      clearTimeout(timer);
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  },
});
