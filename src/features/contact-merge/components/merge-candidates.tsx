import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { formatAddress } from '@/domains/contacts/contact-format';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { getFirstName } from '@/domains/members/first-name';
import type { MergeCandidate, MergePair } from '../contact-merge.service';
import { useStyles } from './merge-candidates.styles';

interface CandidateCardProps {
  candidate: MergeCandidate;
  /** An address then tells the two cards apart. */
  hasEqualNames: boolean;
}

function CandidateCard({ candidate, hasEqualNames }: CandidateCardProps): ReactElement {
  const { id, name, email, phone, unverifiedEmails, channels, conversationCount } = candidate;
  const { t } = useTranslation();
  const address = email ?? phone ?? unverifiedEmails[0];
  return (
    <Card style={useStyles().candidate}>
      {channels[0] ? (
        <ChannelAvatar contactId={id} contactName={name} channel={channels[0]} size={56} />
      ) : (
        <Avatar id={id} name={name} size={56} />
      )}
      <AppText weight="semibold" isCentered numberOfLines={3}>
        {name}
      </AppText>
      {hasEqualNames && address !== undefined && (
        <AppText variant="caption" color="textMuted" isCentered numberOfLines={1}>
          {formatAddress(address)}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        {t('contacts.conversationCount', { count: conversationCount })}
      </AppText>
    </Card>
  );
}

function hasTypedEmailOf(visitor: MergeCandidate, other: MergeCandidate): boolean {
  const otherEmails = [...other.emails.map(({ value }) => value), ...other.unverifiedEmails];
  return visitor.unverifiedEmails.some((email) => otherEmails.includes(email));
}

export function MergeCandidates({ target, source }: MergePair): ReactElement {
  const { t } = useTranslation();
  const visitor = [source, target].find((candidate) =>
    hasTypedEmailOf(candidate, candidate === source ? target : source),
  );
  return (
    <Column gap="sm">
      <Row align="stretch">
        {[source, target].map((candidate) => (
          <CandidateCard key={candidate.id} candidate={candidate} hasEqualNames={source.name === target.name} />
        ))}
      </Row>
      {visitor && (
        <Banner
          isRounded
          tone="warning"
          icon="information-circle-outline"
          message={t('contactMerge.unverifiedHint', { name: getFirstName(visitor.name) })}
        />
      )}
    </Column>
  );
}
