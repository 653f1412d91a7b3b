import { useEffect, useRef } from 'react';

/** Returns a function that tells whether the caller is still mounted, for use after an `await`. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return () => isMountedRef.current;
}
