import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { sessionQuery } from '../api/session.ts';
import { StartupPage } from './startup.page.tsx';

/** Renders its child routes for a signed-in account, with the session as their outlet context. */
export function SessionGuard(): ReactElement {
  const query = useQuery(sessionQuery);
  const { pathname, search } = useLocation();

  if (query.data === undefined) return <StartupPage query={query} />;
  if (query.data === null) return <Navigate to="/sign-in" state={pathname + search} replace />;
  return <Outlet context={query.data} />;
}
