import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router/dom';
import { accountQueryClient } from './api/query-client.ts';
import { router } from './router.tsx';
import { resolveCssVariables } from './theme/css-variables.ts';
import { theme } from './theme/theme.ts';

export function Website({ styleNonce }: { styleNonce: string }): ReactElement {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      getStyleNonce={() => styleNonce}
    >
      <Notifications position="bottom-center" limit={3} />
      <QueryClientProvider client={accountQueryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  );
}
