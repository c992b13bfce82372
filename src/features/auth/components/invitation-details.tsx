import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { Banner } from '@/components/states/banner';
import { confirmSignOut } from '@/domains/account/sign-out.service';
import { useSessionStore } from '@/domains/session/session.store';
import type { InvitationPreview } from '@/infrastructure/api/generated';
import { AuthHeading } from './auth-heading';
import { InvitationForm } from './invitation-form';

export function InvitationDetails({
  token,
  invitation,
}: {
  token: string;
  invitation: InvitationPreview;
}): ReactElement {
  const { t } = useTranslation();
  const { companyName: company, inviter, email } = invitation;
  const currentEmail = useSessionStore(({ isSignedIn, profile }) => (isSignedIn ? profile?.member.email : undefined));

  return (
    <Column gap="lg">
      <AuthHeading title={t('auth.invitation.title', { company })} />
      <Card hasDividers>
        <ListRow
          title={t('auth.invitation.inviter', { name: inviter.name })}
          subtitle={t('auth.invitation.inviterRole', { role: t(`members.roles.${inviter.role}`), company })}
          leading={<Avatar id={inviter.id} name={inviter.name} size={44} />}
        />
      </Card>
      {currentEmail === undefined || currentEmail === email ? (
        <InvitationForm token={token} invitation={invitation} />
      ) : (
        <>
          <Banner
            isRounded
            icon="person-circle-outline"
            tone="warning"
            message={t('auth.invitation.otherAccount', { email, currentEmail })}
          />
          <Button label={t('auth.invitation.signOut')} onPress={() => void confirmSignOut().catch(showErrorToast)} />
        </>
      )}
    </Column>
  );
}
