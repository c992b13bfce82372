import { createBrowserRouter } from 'react-router';
import { CompanyPickerPage } from './features/auth/company-picker.page.tsx';
import { SignInPage } from './features/auth/sign-in.page.tsx';
import { SharedDocumentPage } from './features/documents/shared-document.page.tsx';
import { pages } from './pages.ts';
import { CompanyLayout } from './shell/company-layout.tsx';
import { CrashPage } from './shell/crash.page.tsx';
import { SessionGuard } from './shell/session-guard.tsx';

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      children: [
        { path: 'shared/documents/:documentId', Component: SharedDocumentPage },
        { path: 'sign-in', Component: SignInPage },
        {
          Component: SessionGuard,
          children: [
            { path: 'companies', Component: CompanyPickerPage },
            { path: '*', element: <CompanyLayout pages={pages} /> },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
