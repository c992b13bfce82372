import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { useStyles } from './attendance-layout.styles';

interface PeriodStepperProps {
  period: 'day' | 'week';
  label: string;
  canStepForward: boolean;
  onStep: (direction: 1 | -1) => void;
}

export function PeriodStepper({ period, label, canStepForward, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={useStyles().stepper}>
      <IconButton
        variant="outlined"
        icon="chevron-back"
        label={t(`attendance.previous.${period}`)}
        onPress={() => onStep(-1)}
      />
      <AppText variant="heading" aria-live="polite" isCentered isFlexible>
        {label}
      </AppText>
      <IconButton
        variant="outlined"
        icon="chevron-forward"
        label={t(`attendance.next.${period}`)}
        isDisabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
