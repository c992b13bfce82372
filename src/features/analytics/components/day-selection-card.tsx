import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Chip } from '@/components/controls/chip';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import type { Metric } from '@/infrastructure/api/generated';
import { sizes } from '@/styles/tokens';
import { LineChart } from '../chart/line-chart';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { useMetricSummary } from '../hooks/use-metric-summary.hook';
import { MetricHeadline } from './metric-headline';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DaySelectionCardProps {
  metric: Metric;
  selectedDate: string | undefined;
  onSelect: (date: string | undefined) => void;
}

/** A metric's chart as a slider over its days. The position past the last day is the whole range. */
export function DaySelectionCard({ metric, selectedDate, onSelect }: DaySelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { points, previousValue } = metric;
  const { formatValue, formatDate, formatPoint } = useMetricFormatters(metric.key);
  const selectedPoint = points.find(({ date }) => date === selectedDate);
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : null;
  const sliderIndex = selectedIndex ?? points.length;

  function selectIndex(index: number): void {
    onSelect(points[index]?.date);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(nativeEvent.actionName === 'increment' ? sliderIndex + 1 : Math.max(0, sliderIndex - 1));
  }

  return (
    <Card>
      <Column>
        <MetricHeadline metric={metric} />
        <AppText variant="caption" color="textMuted">
          {previousValue === null
            ? t('analytics.noPreviousValue', { dayCount: points.length })
            : t('analytics.previousValue', { dayCount: points.length, value: formatValue(previousValue) })}
        </AppText>
      </Column>
      <View
        accessible
        role="slider"
        aria-label={useMetricSummary(metric)}
        aria-valuemin={0}
        aria-valuemax={points.length}
        aria-valuenow={sliderIndex}
        aria-valuetext={selectedPoint ? formatPoint(selectedPoint) : t('analytics.allDays')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <LineChart metric={metric} selectedIndex={selectedIndex} onSelect={selectIndex} />
      </View>
      <Row style={{ minHeight: sizes.touchTarget }}>
        <AppText variant="bodySmall" color="textMuted" isFlexible>
          {selectedDate ? t('analytics.selectedDay', { date: formatDate(selectedDate) }) : t('analytics.selectionHint')}
        </AppText>
        {selectedDate !== undefined && (
          <Chip icon="close" label={t('common.clear')} onPress={() => onSelect(undefined)} />
        )}
      </Row>
    </Card>
  );
}
