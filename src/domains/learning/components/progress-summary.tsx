import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { ProgressBar } from '@/components/states/progress-bar';
import type { Enrollment } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';

export function ProgressSummary({ label, percent }: { label: string; percent: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="bodySmall" color="textMuted" isFlexible>
          {label}
        </AppText>
        <AppText variant="bodySmall" weight="semibold">
          {t('enrollments.percentage', { value: percent })}
        </AppText>
      </Row>
      <ProgressBar percent={percent} label={label} color={percent === 100 ? 'success' : 'primary'} />
    </Column>
  );
}

export function EnrollmentProgress({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { completedAt, completedLessonIds, lessonCount, progressPct } = enrollment;
  const label = completedAt
    ? t('enrollments.completedOn', { date: formatFullDate(completedAt) })
    : t('enrollments.lessonProgress', { completedCount: completedLessonIds.length, count: lessonCount });
  return <ProgressSummary label={label} percent={progressPct} />;
}
