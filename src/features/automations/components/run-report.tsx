import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import type { AutomationRun } from '@/infrastructure/api/generated';
import type { CatalogueProps } from '../catalogue';
import { describeActions, describeConditions, describeTrigger, type ReportLine } from '../texts/report-lines';
import { useTextContext } from '../texts/text-context';
import { ReportLineRow, SubjectRow } from './report-rows';

function ReportSection({ title, lines }: { title: string; lines: ReportLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <Card hasDividers>
        {lines.map((line, index) => (
          <ReportLineRow key={index} {...line} />
        ))}
      </Card>
    </Section>
  );
}

export function RunReport({ catalogue, run }: CatalogueProps & { run: AutomationRun }): ReactElement {
  const context = useTextContext(catalogue);
  const { t, formatters } = context;
  const { automationName, subject, report, retriedAt } = run;
  const isUnchanged = report.actions.every(({ status }) => status !== 'done' && status !== 'pending');
  const footnotes = [
    retriedAt && t('automations.report.retried', { time: formatters.formatTimeOrDay(retriedAt) }),
    report.actions.length === 0 && t('automations.report.noLongerMatches'),
    isUnchanged && t('automations.report.unchanged'),
  ].filter(Boolean);

  return (
    <>
      <AppText variant="title" role="heading">
        {automationName}
      </AppText>
      <Card hasDividers>
        {subject ? (
          <SubjectRow catalogue={catalogue} subject={subject} />
        ) : (
          <ListRow icon="trash-outline" title={t('automations.report.deletedSubject')} />
        )}
      </Card>
      <ReportSection title={t('automations.sections.triggers.title')} lines={[describeTrigger(context, report)]} />
      <ReportSection
        title={t(
          report.matchMode === 'any' ? 'automations.report.anyCondition' : 'automations.sections.conditions.title',
        )}
        lines={describeConditions(context, report)}
      />
      <ReportSection title={t('automations.sections.actions.title')} lines={describeActions(context, report, 'live')} />
      {footnotes.length > 0 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {footnotes.join(' ')}
        </AppText>
      )}
    </>
  );
}
