import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Device } from '../device/device';
import { preloadPreferences } from '../hooks/useSettings';
import { launchServices } from '../services/launch';
import type { Services } from '../services/services';
import { FONT_SOURCES } from '../theme/typography';

import { createQueryClient } from './queryClient';
import { ServicesContext } from './servicesContext';

// Lets the first screen read and render before the cleanup uses the database.
const CLEANUP_DELAY_MS = 2000;

interface Runtime {
  services: Services;
  queryClient: QueryClient;
}

async function createRuntime(
  device: Device,
  scheduleCleanup: (task: () => void) => void,
): Promise<Runtime> {
  const queryClient = createQueryClient();
  const [services] = await Promise.all([
    launchServices(device, scheduleCleanup),
    loadFonts(FONT_SOURCES),
    preloadPreferences(queryClient, device),
  ]);
  return { services, queryClient };
}

/** Renders its children once the database is open. A failure goes to the error boundary. */
export function ServicesProvider({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    let cleanupTimer: ReturnType<typeof setTimeout> | undefined;
    function scheduleCleanup(task: () => void): void {
      cleanupTimer = setTimeout(task, CLEANUP_DELAY_MS);
    }

    createRuntime(device, scheduleCleanup)
      .then(setRuntime, showBoundary)
      .finally(() => device.system.hideSplashScreen());
    return () => clearTimeout(cleanupTimer);
  }, [device, showBoundary]);

  if (!runtime) return null;
  return (
    <ServicesContext value={runtime.services}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
