import { useEffect, useRef } from 'react';

/**
 * Returns a function that calls `callback` at most once, and never after the component has unmounted.
 * The second tap of a double tap can arrive before the render that removes a sheet.
 */
export function useSingleInvocation<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const isCallableRef = useRef(true);

  useEffect(() => {
    isCallableRef.current = true;
    return () => {
      isCallableRef.current = false;
    };
  }, []);

  return (...args) => {
    if (isCallableRef.current) {
      isCallableRef.current = false;
      callback(...args);
    }
  };
}
