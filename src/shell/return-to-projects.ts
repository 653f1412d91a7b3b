import { router } from 'expo-router';

/** Closes every pushed screen and shows the first screen of the Projects tab. */
export function returnToProjects(): void {
  router.dismissTo('/');
}
