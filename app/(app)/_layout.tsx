export { ProfileLayout as default } from '@/shell/profile-layout';

export const unstable_settings = { anchor: '(tabs)' };
