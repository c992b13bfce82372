import { createBrowserRouter } from 'react-router';
import { CompanyPickerPage } from './features/auth/company-picker.page.tsx';
import { ForgotPasswordPage } from './features/auth/forgot-password.page.tsx';
import { InvitationPage } from './features/auth/invitation.page.tsx';
import { NewCompanyPage } from './features/auth/new-company.page.tsx';
import { ResetPasswordPage } from './features/auth/reset-password.page.tsx';
import { SignInPage } from './features/auth/sign-in.page.tsx';
import { SignUpCompletionPage } from './features/auth/sign-up-completion.page.tsx';
import { SignUpPage } from './features/auth/sign-up.page.tsx';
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
        { path: 'sign-up', Component: SignUpPage },
        { path: 'sign-up/:token', Component: SignUpCompletionPage },
        { path: 'forgot-password', Component: ForgotPasswordPage },
        { path: 'reset-password/:token', Component: ResetPasswordPage },
        { path: 'invite/:token', Component: InvitationPage },
        {
          Component: SessionGuard,
          children: [
            { path: 'companies', Component: CompanyPickerPage },
            { path: 'companies/new', Component: NewCompanyPage },
            { path: '*', element: <CompanyLayout pages={pages} /> },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
