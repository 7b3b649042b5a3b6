import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './global.css';
import { getDefaultZIndex, MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/query-client';
import { createI18n } from './i18n/create-i18n';
import { router } from './router';
import { resolveCssVariables, theme } from './theme';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');

createRoot(rootElement).render(
  <StrictMode>
    <I18nextProvider i18n={createI18n()}>
      <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
          <Notifications position="bottom-center" containerWidth={380} zIndex={getDefaultZIndex('modal') - 1} />
        </QueryClientProvider>
      </MantineProvider>
    </I18nextProvider>
  </StrictMode>,
);
