import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppRuntime } from '@/state/app-runtime';
import type { StorageProblem } from '@/state/persistence/record-storage';
import { Notice } from '@/ui/notice';

const PROBLEM_TEXTS: Record<StorageProblem, { title: string; detail: string }> = {
  corrupt: { title: 'Some saved data was damaged', detail: 'It was set aside. Everything else is intact.' },
  newerVersion: { title: 'Some saved data needs a newer Rowhelm', detail: 'It is kept. Update the app to use it.' },
  readFailed: {
    title: 'Some saved data could not be read',
    detail: 'Nothing was deleted. Restart Rowhelm to try again.',
  },
  writeFailed: {
    title: 'Could not save on this phone',
    detail: 'Its storage may be full. Recent changes may be gone after a restart.',
  },
};

export function StorageProblemNotices(): ReactNode {
  const { problems: problemStore } = useAppRuntime().storage;
  const problems = useStore(problemStore);
  return problems.map((problem) => (
    <Notice
      key={problem}
      tone="warning"
      {...PROBLEM_TEXTS[problem]}
      action={{
        label: 'Dismiss',
        onPress: () =>
          problemStore.setState(
            problems.filter((other) => other !== problem),
            true,
          ),
      }}
    />
  ));
}
