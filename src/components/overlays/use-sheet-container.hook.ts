import { type ComponentType, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { create } from 'zustand';

interface SheetContainer {
  component: ComponentType<PropsWithChildren>;
  setIsMounted: (isMounted: boolean) => void;
}

function createSheetContainer(): SheetContainer {
  const useIsMounted = create(() => true);
  function Container({ children }: PropsWithChildren): ReactNode {
    return useIsMounted() ? children : null;
  }
  return { component: Container, setIsMounted: useIsMounted.setState };
}

/**
 * Returns a `containerComponent` that renders nothing once the caller has unmounted. When a modal renders just as
 * its dismissal ends, @gorhom/bottom-sheet 5.2 adds it to the portal again and never removes it.
 */
export function useSheetContainer(): ComponentType<PropsWithChildren> {
  const [{ component, setIsMounted }] = useState(createSheetContainer);
  useEffect(() => {
    setIsMounted(true);
    return () => setIsMounted(false);
  }, [setIsMounted]);
  return component;
}
