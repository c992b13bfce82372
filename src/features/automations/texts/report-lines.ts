import type {
  AutomationActionResult,
  AutomationConditionResult,
  AutomationReport,
} from '@/infrastructure/api/generated';
import { capitalizeText } from '@/infrastructure/i18n/capitalize-text';
import { findEntry } from '../catalogue';
import { describeParams, getEntryLabel, isClauseCondition, summarizeCondition, summarizeStep } from './rule-texts';
import { type TextContext } from './text-context';
import { formatExplanation, formatValue } from './value-texts';

export interface ReportLine {
  status: AutomationActionResult['status'] | 'matched' | 'unmatched';
  title: string;
  detail: string | undefined;
}

/** `triggeredAt` tells a duration that is still running from a trigger that has not happened. */
export function describeTrigger(
  context: TextContext,
  report: AutomationReport,
  triggeredAt?: string | null,
): ReportLine {
  const { t, formatters } = context;
  const { trigger, triggerDetail } = report;
  const title = getEntryLabel(context, 'triggers', trigger.type);
  if (report.isTriggered) {
    const detail = triggerDetail
      ? formatExplanation(context, triggerDetail)
      : describeParams(context, 'triggers', trigger);
    return { status: 'matched', title, detail };
  }
  const detail = triggeredAt
    ? t('automations.report.notYet', {
        day: formatters.formatDay(triggeredAt),
        time: formatters.formatTime(triggeredAt),
      })
    : t('automations.report.notTriggered');
  return { status: 'unmatched', title, detail };
}

function describeActualValue(context: TextContext, result: AutomationConditionResult): string {
  const { type, actualValue } = result;
  const field = findEntry(context.catalogue, 'conditions', type)?.fields[0];
  if (!field) return context.t('automations.deletedField');
  const isEmpty = actualValue === null || (typeof actualValue !== 'number' && actualValue.length === 0);
  if (isEmpty) return context.t('automations.report.noActualValue');

  const value = formatValue(context, field, actualValue);
  if (!isClauseCondition(context, result)) return context.t('automations.report.actualValue', { value });
  return result.isMatch ? context.t('automations.report.confirmed') : context.t('automations.report.denied', { value });
}

export function describeConditions(context: TextContext, { conditions }: AutomationReport): ReportLine[] {
  return conditions.map((result) => ({
    status: result.isMatch ? 'matched' : 'unmatched',
    title: capitalizeText(summarizeCondition(context, result)),
    detail: describeActualValue(context, result),
  }));
}

export function describeActions(
  context: TextContext,
  { actions }: AutomationReport,
  mode: 'live' | 'dry',
): ReportLine[] {
  return actions.map(({ status, explanation, ...step }) => {
    const statusText = context.t(`automations.actionStatuses.${mode}.${status}`);
    const reason = explanation && formatExplanation(context, explanation);
    const isReasonSufficient = status === 'done' || status === 'failed';
    return {
      status,
      title: capitalizeText(summarizeStep(context, 'actions', step)),
      detail: reason && !isReasonSufficient ? `${statusText} · ${reason}` : (reason ?? statusText),
    };
  });
}
