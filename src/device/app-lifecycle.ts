import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services';

export const deviceAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      listener(status === 'active' || status === 'background' ? status : 'inactive');
    });
    return () => subscription.remove();
  },
};
