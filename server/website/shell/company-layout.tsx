import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Navigate, useLocation, useOutletContext } from 'react-router';
import { ProfileContext } from '../api/profile-context.ts';
import { createCompanyQueryClient } from '../api/query-client.ts';
import { type BrowserSession, getProfile, type MemberRole } from '../generated/index.ts';
import type { PageDefinition } from './page-definition.ts';
import { PageRoutes } from './page-routes.tsx';
import { Shell } from './shell.tsx';
import { StartupPage } from './startup.page.tsx';

interface CompanyLayoutProps {
  pages: PageDefinition[];
}

function listPermittedPages(pages: PageDefinition[], role: MemberRole): PageDefinition[] {
  return pages.filter(({ minimumRole }) => role === 'admin' || role === minimumRole);
}

function MemberLayout({ pages }: CompanyLayoutProps): ReactElement {
  const [queryClient] = useState(createCompanyQueryClient);
  const query = useQuery({ queryKey: ['profile'], queryFn: async () => (await getProfile()).data }, queryClient);
  if (!query.data) return <StartupPage query={query} />;

  const permittedPages = listPermittedPages(pages, query.data.member.role);
  return (
    <QueryClientProvider client={queryClient}>
      <ProfileContext value={query.data}>
        <Shell pages={permittedPages}>
          <PageRoutes pages={permittedPages} />
        </Shell>
      </ProfileContext>
    </QueryClientProvider>
  );
}

export function CompanyLayout({ pages }: CompanyLayoutProps): ReactElement {
  const { memberId } = useOutletContext<BrowserSession>();
  const { pathname, search } = useLocation();
  if (!memberId) return <Navigate to="/companies" state={pathname + search} replace />;

  // The key discards the cache and all page state when the company changes.
  return <MemberLayout key={memberId} pages={pages} />;
}
