import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useProfile } from '@/domains/session/session.store';
import type { AttendanceRecord } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createRecordQuery } from '../attendance-queries';
import { AttendanceSkeleton } from '../components/attendance-skeleton';
import { CorrectionCard } from '../components/correction-card';
import { ReviewActions } from '../components/review-actions';
import { SessionSummary } from '../components/session-summary';
import { useMemberNames } from '../hooks/use-member-names.hook';

export function AttendanceRecordScreen({ route, navigation }: ScreenProps<'AttendanceRecord'>): ReactElement {
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const getMemberName = useMemberNames();
  const query = useQuery(createRecordQuery(route.params.recordId));
  const memberId = query.data?.memberId ?? currentMemberId;
  const title = memberId === currentMemberId ? t('attendance.record.title') : getMemberName(memberId);

  function renderFooter({ session, corrections, canReview }: AttendanceRecord): ReactElement | null {
    const pendingCorrection = corrections.find(({ status }) => status === 'pending');
    if (pendingCorrection) return canReview ? <ReviewActions correctionId={pendingCorrection.id} /> : null;
    if (!session) return null;
    return (
      <Button
        variant={session.flag === 'missing_check_out' ? 'primary' : 'secondary'}
        label={canReview ? t('attendance.form.editTitle') : t('attendance.record.requestCorrection')}
        onPress={() => navigation.navigate('AttendanceCorrection', { memberId, session })}
      />
    );
  }

  return (
    <Screen header={<DetailHeader title={title} />} footer={query.data && renderFooter(query.data)}>
      {query.data && <ConnectionBanner query={query} />}
      <QueryView query={query} skeleton={<AttendanceSkeleton />} errorTitle={t('attendance.loadError')}>
        {({ session, corrections }) => (
          <ScrollContent onRefresh={query.refetch}>
            {session && <SessionSummary session={session} />}
            <Section title={t('attendance.record.corrections')}>
              {corrections.map((correction) => (
                <CorrectionCard key={correction.id} correction={correction} />
              ))}
              {corrections.length === 0 && (
                <Card hasDividers>
                  <ListRow
                    leading={<IconTile icon="shield-checkmark" tone="neutral" size={36} />}
                    title={t('attendance.record.emptyTitle')}
                    subtitle={t('attendance.record.emptyMessage')}
                  />
                </Card>
              )}
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
