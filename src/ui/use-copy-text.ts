import { useServices } from '@/services-context';

import { useShowToast } from './toast';

/** Returns a function that copies `text` and confirms it with `message`. */
export function useCopyText(): (text: string, message?: string) => Promise<void> {
  const { clipboard, haptics } = useServices();
  const showToast = useShowToast();
  return async (text, message = 'Copied') => {
    await clipboard.setText(text);
    haptics.playFeedback('selection');
    showToast({ message });
  };
}
