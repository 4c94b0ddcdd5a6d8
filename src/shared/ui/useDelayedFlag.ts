import { useEffect, useState } from 'react';
import { PROGRESS_DELAY_MS } from '../theme/metrics';

/** True once `flag` has stayed true for `PROGRESS_DELAY_MS`. */
export const useDelayedFlag = (flag: boolean): boolean => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!flag) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag]);
  return flag && hasElapsed;
};
