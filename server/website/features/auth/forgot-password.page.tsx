import type { ReactElement } from 'react';
import { LinkRequestCard } from './link-request-card.tsx';

export function ForgotPasswordPage(): ReactElement {
  return <LinkRequestCard purpose="forgotPassword" />;
}
