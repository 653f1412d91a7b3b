import type { Href } from 'expo-router';
import { useEffect, useState } from 'react';
import type { z } from 'zod';

import { useAppRuntime } from './app-runtime';
import type { InterruptedEdit, SessionStore } from './session';

export function hasHref(edit: InterruptedEdit, href: Href): boolean {
  return JSON.stringify(edit.href) === JSON.stringify(href);
}

export function addInterruptedEdit(session: SessionStore, edit: InterruptedEdit): void {
  const otherEdits = session.getState().interruptedEdits.filter((other) => !hasHref(other, edit.href));
  session.setState({ interruptedEdits: [...otherEdits, edit] });
}

export function removeInterruptedEdits(session: SessionStore, shouldRemove: (edit: InterruptedEdit) => boolean): void {
  session.setState(({ interruptedEdits }) => ({
    interruptedEdits: interruptedEdits.filter((edit) => !shouldRemove(edit)),
  }));
}

/** Returns the draft that the lock interrupted on the screen at `href`, to use as that screen's initial state. */
export function useInterruptedDraft<Draft>(href: Href, schema: z.ZodType<Draft>): Draft | undefined {
  const { session } = useAppRuntime();
  const [edit] = useState(() => session.getState().interruptedEdits.find((candidate) => hasHref(candidate, href)));

  useEffect(() => {
    if (edit !== undefined) {
      removeInterruptedEdits(session, (other) => other === edit);
    }
  }, [session, edit]);

  return edit && schema.parse(edit.draft);
}
