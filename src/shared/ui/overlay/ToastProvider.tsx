import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { announceMessage } from '../useAnnouncement';
import { Toast, type ToastOptions } from './Toast';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 8000;

const ToastContext = createContext<(options: ToastOptions) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that shows a toast, replacing the current one. */
export const useToast = () => useContext(ToastContext);

type ToastProviderProps = { children: ReactNode };

export const ToastProvider = ({ children }: ToastProviderProps) => {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    announceMessage(toast.message);
    const timeoutMs = toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
};
