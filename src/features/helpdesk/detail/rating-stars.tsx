import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { sizes } from '@/styles/tokens';

const SCORES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color="star" />;
}

export function RatingStars({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <AppText variant="bodySmall" weight="semibold" isFlexible>
        {t('helpdesk.activity.rated', { score })}
      </AppText>
      {SCORES.map((value) => (
        <Star key={value} isFilled={value <= score} size={20} />
      ))}
    </Row>
  );
}

export function RatingInput({ score, onChange }: { score: number; onChange: (score: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <Row role="radiogroup">
        {SCORES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === score}
            aria-label={t('helpdesk.rating.stars', { count: value })}
            onPress={() => {
              playSelectionHaptic();
              onChange(value);
            }}
          >
            <Star isFilled={value <= score} size={sizes.touchTarget} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
