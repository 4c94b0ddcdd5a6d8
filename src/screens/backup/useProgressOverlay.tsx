import { useState } from 'react';
import { ProgressOverlay } from '../../widgets/backup/ProgressOverlay';

/** The caller renders `progressOverlay`, which is mounted while a tracked promise is pending. */
export const useProgressOverlay = () => {
  const [label, setLabel] = useState<string | null>(null);
  const trackProgress = <Result,>(progressLabel: string, promise: Promise<Result>) => {
    setLabel(progressLabel);
    return promise.finally(() => setLabel(null));
  };
  return { trackProgress, progressOverlay: label !== null && <ProgressOverlay label={label} /> };
};
