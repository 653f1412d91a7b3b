import { useEffect, useState } from 'react';

import { useServices } from '@/services-context';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `value` once it has stopped changing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => clock.startTimer(DEBOUNCE_DELAY_MS, () => setDebouncedValue(value)), [clock, value]);
  return debouncedValue;
}
