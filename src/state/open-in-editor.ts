import { router } from 'expo-router';

import type { AppRuntime } from './app-runtime';
import type { EditorRequest } from './session';

/** Shows the SQL tab and asks it to load `request`. The editor never runs it, and protects its current draft. */
export function openInEditor({ session }: AppRuntime, request: EditorRequest): void {
  session.setState({ editorRequest: request });
  router.dismissTo('/sql');
}
