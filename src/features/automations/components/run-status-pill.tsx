import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/pill';
import type { AutomationRunStatus } from '@/infrastructure/api/generated';
import type { Appearance } from '../catalogue';

const APPEARANCE_BY_STATUS: Record<AutomationRunStatus, Appearance> = {
  ok: { icon: 'checkmark', tone: 'success' },
  skipped: { icon: 'remove-circle-outline', tone: 'neutral' },
  pending: { icon: 'time-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function RunStatusPill({ status }: { status: AutomationRunStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...APPEARANCE_BY_STATUS[status]} label={t(`automations.runStatuses.${status}`)} />;
}
