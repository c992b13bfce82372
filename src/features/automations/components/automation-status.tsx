import type { ReactElement } from 'react';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Automation } from '@/infrastructure/api/generated';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import type { CatalogueProps } from '../catalogue';
import { type TextContext, useTextContext } from '../texts/text-context';
import { formatExplanation } from '../texts/value-texts';
import { useStyles } from './automation-status.styles';
import { RunStatusPill } from './run-status-pill';

function formatRunTime({ t, formatters }: TextContext, ranAt: string, currentTime: Date): string {
  const minutes = differenceInMinutes(currentTime, ranAt);
  if (minutes >= minutesInHour) return formatters.formatTimeOrDay(ranAt);
  return minutes < 1 ? t('automations.status.justNow') : t('automations.status.minutesAgo', { minutes });
}

function describeStatus(context: TextContext, automation: Automation, currentTime: Date): string {
  const { enabled, problems, lastFailure, lastRunAt, weeklyRunCount } = automation;
  const explanation = problems[0]?.explanation ?? lastFailure;
  if (explanation) return formatExplanation(context, explanation);
  if (lastRunAt === null) return context.t('automations.status.neverRan');

  const time = formatRunTime(context, lastRunAt, currentTime);
  return enabled && weeklyRunCount > 0
    ? context.t('automations.status.recentRuns', { time, count: weeklyRunCount })
    : context.t('automations.status.lastRan', { time });
}

function renderPill({ t }: TextContext, { enabled, problems, lastResult }: Automation): ReactElement {
  if (!enabled) return <Pill label={t('automations.status.off')} />;
  if (problems.length > 0 && lastResult !== 'error') {
    return <Pill tone="warning" icon="warning-outline" label={t('automations.status.problem')} />;
  }
  return lastResult ? (
    <RunStatusPill status={lastResult} />
  ) : (
    <Pill tone="primary" label={t('automations.status.on')} />
  );
}

/** The last run's result, or what keeps the automation from working. */
export function AutomationStatus({ catalogue, automation }: CatalogueProps & { automation: Automation }): ReactElement {
  const context = useTextContext(catalogue);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const {
    id: automationId,
    lastResult,
    lastRunId,
    problems: [problem],
  } = automation;

  function openHistory(): void {
    if (lastResult === 'error' && lastRunId) navigation.navigate('AutomationRun', { runId: lastRunId });
    else navigation.navigate('AutomationHistory', { automationId });
  }

  function openProblem(): void {
    if (problem?.reference === 'company.business_hours') navigation.navigate('BusinessHours');
    else navigation.navigate('AutomationEditor', { automationId });
  }

  return (
    <Row gap="xs">
      <Touchable onPress={openHistory} style={styles.lastRun}>
        <Column>{renderPill(context, automation)}</Column>
        <AppText variant="caption" color="textMuted" isFlexible>
          {describeStatus(context, automation, currentTime)}
        </AppText>
      </Touchable>
      {problem && (
        <Touchable onPress={openProblem} style={styles.fixButton}>
          <AppText variant="bodySmall" weight="semibold" color="primary">
            {context.t('automations.status.fix')}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
