import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/ui/header';

/** Leaves the screen once `isFinished` is true. It runs after the render that releases `UnsavedEditGuard`. */
export function useNavigateBackWhen(isFinished: boolean): void {
  const shouldLeave = useIsFocused() && isFinished;
  useEffect(() => {
    if (shouldLeave) {
      navigateBack();
    }
  }, [shouldLeave]);
}
