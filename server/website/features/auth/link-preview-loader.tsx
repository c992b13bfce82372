import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { getErrorCode, getErrorText } from '../../api/api-error.ts';
import { CardPage } from '../../components/card-page.tsx';
import { StartupPage } from '../../shell/startup.page.tsx';
import { SignInLink } from './footer-links.tsx';

interface LinkPreviewLoaderProps<TPreview> {
  fetchPreview: (body: { token: string }) => Promise<{ data: TPreview }>;
  /** Where the visitor can request another link. */
  renewalPath?: string;
  children: (token: string, preview: TPreview) => ReactElement;
}

/** Checks the token of an emailed link before its form is shown. */
export function LinkPreviewLoader<TPreview extends object>(props: LinkPreviewLoaderProps<TPreview>): ReactElement {
  const { fetchPreview, renewalPath, children } = props;
  const { t } = useTranslation();
  const { token = '' } = useParams();
  const query = useQuery({
    queryKey: ['link', token],
    queryFn: async () => (await fetchPreview({ token })).data,
    gcTime: 0,
  });
  if (query.data) return children(token, query.data);

  const code = getErrorCode(query.error);
  if (code !== 'link_expired' && code !== 'invitation_expired' && code !== 'invitation_used') {
    return <StartupPage query={query} />;
  }
  return (
    <CardPage title={t(`auth.unusableLink.${code}`)} description={getErrorText(query.error)} footer={<SignInLink />}>
      {renewalPath && (
        <Button component={Link} to={renewalPath} h={48}>
          {t('auth.requestAgain')}
        </Button>
      )}
    </CardPage>
  );
}
