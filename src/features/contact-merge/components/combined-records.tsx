import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import type { MergePair } from '../contact-merge.service';
import { useStyles } from './combined-records.styles';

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
