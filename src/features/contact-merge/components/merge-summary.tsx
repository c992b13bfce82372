import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Column, Row } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { getContactSubtitle } from '@/domains/contacts/contact-format';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { getFirstName } from '@/domains/members/first-name';
import type { MergeCandidate, MergePair } from '../contact-merge.service';
import { useStyles } from './merge-summary.styles';

function CandidateCard({ candidate }: { candidate: MergeCandidate }): ReactElement {
  const { id, name, channels, conversationCount } = candidate;
  const { t } = useTranslation();
  const subtitle = getContactSubtitle(candidate) ?? candidate.unverifiedEmails[0];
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
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted" isCentered numberOfLines={1}>
          {subtitle}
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
        <CandidateCard candidate={source} />
        <CandidateCard candidate={target} />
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

export function CombinedRecords({ target, source }: MergePair): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = [
    { key: 'contacts.conversationCount', count: target.conversationCount + source.conversationCount },
    { key: 'contacts.noteCount', count: target.noteCount + source.noteCount },
    { key: 'contactMerge.tagCount', count: new Set([...target.tagIds, ...source.tagIds]).size },
    { key: 'contactMerge.phoneCount', count: target.phones.length + source.phones.length },
    { key: 'contactMerge.emailCount', count: target.emails.length + source.emails.length },
  ] as const;
  const positiveTotals = totals.filter(({ count }) => count > 0);
  if (positiveTotals.length === 0) return null;

  return (
    <Section title={t('contactMerge.keptFromBoth')}>
      <Card style={styles.pills}>
        {positiveTotals.map(({ key, count }) => (
          <Pill key={key} label={t(key, { count })} />
        ))}
      </Card>
    </Section>
  );
}
