import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { EmptyState } from '@/components/states/empty-state';
import { ErrorView } from '@/components/states/error-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useSessionStore } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { InvitationDetails } from '../components/invitation-details';
import { InvitationSkeleton } from '../components/invitation-skeleton';
import { createInvitationQuery, useAcceptedInvitationStore } from '../invitation.service';
import { useStyles } from './auth-screens.styles';

const UNUSABLE_APPEARANCE = {
  invitation_expired: { icon: 'hourglass-outline', tone: 'warning' },
  invitation_used: { icon: 'checkmark-done', tone: 'success' },
} as const;

interface InvitationContentProps {
  token: string;
  /** The server refuses to preview an accepted invitation. */
  isAccepted: boolean;
  exitAction: { label: string; onPress: () => void };
}

function InvitationContent({ token, isAccepted, exitAction }: InvitationContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: invitation, error, refetch } = useQuery(createInvitationQuery(token), { isEnabled: !isAccepted });

  if (error?.code === 'invitation_expired' || error?.code === 'invitation_used') {
    return (
      <EmptyState
        {...UNUSABLE_APPEARANCE[error.code]}
        title={t(`auth.invitation.unusableTitles.${error.code}`)}
        message={t(`errors.${error.code}`)}
        action={exitAction}
      />
    );
  }
  if (error && !invitation) return <ErrorView title={t('auth.invitation.loadError')} error={error} onRetry={refetch} />;

  return (
    <ScrollContent>
      <Column style={styles.content}>
        {invitation ? <InvitationDetails token={token} invitation={invitation} /> : <InvitationSkeleton />}
      </Column>
    </ScrollContent>
  );
}

export function InvitationScreen({ route, navigation }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { token } = route.params;
  const isSignedIn = useSessionStore((session) => session.isSignedIn);
  const isAccepted = useAcceptedInvitationStore(({ acceptedToken }) => acceptedToken === token);
  const hasSession = useAcceptedInvitationStore((state) => state.hasSession);

  const resetToFirstScreen = useCallback(
    () => navigation.reset({ routes: [{ name: isSignedIn ? 'Tabs' : 'SignIn' }] }),
    [navigation, isSignedIn],
  );

  useEffect(() => {
    if (isAccepted && hasSession) resetToFirstScreen();
  }, [isAccepted, hasSession, resetToFirstScreen]);

  // A link that starts the app while it is signed out puts no screen under this one.
  function exitScreen(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else resetToFirstScreen();
  }

  return (
    <Screen
      background="surface"
      header={
        <Column align="flex-end" style={styles.header}>
          <IconButton variant="muted" icon="close" label={t('common.close')} onPress={exitScreen} />
        </Column>
      }
    >
      {/* The end of a session clears the query cache; the key then fetches the invitation again. */}
      <InvitationContent
        key={`${token}:${String(isSignedIn)}`}
        token={token}
        isAccepted={isAccepted}
        exitAction={{ label: isSignedIn ? t('common.goBack') : t('auth.invitation.goToSignIn'), onPress: exitScreen }}
      />
    </Screen>
  );
}
