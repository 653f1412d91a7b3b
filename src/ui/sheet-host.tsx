import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import { Column } from './layout';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders open sheets above `children`, and meanwhile hides `children` from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Column>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  if (setOpenSheetCount === null) {
    throw new Error('Sheet requires a SheetHost ancestor');
  }
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}
