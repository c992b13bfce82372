import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import type { ConversationRating } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './rating-card.styles';

const SCORES = [1, 2, 3, 4, 5];

export const RatingCard = memo(function RatingCard({ rating }: { rating: ConversationRating }): ReactElement {
  const { score, comment, createdAt } = rating;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <Row gap="xs" accessible role="img" aria-label={t('messaging.rating.score', { score })}>
        {SCORES.map((value) => (
          <Icon key={value} name={value <= score ? 'star' : 'star-outline'} size={20} color="star" />
        ))}
      </Row>
      {comment !== '' && <AppText isCentered>{comment}</AppText>}
      <AppText variant="caption" color="textMuted" isCentered>
        {t('messaging.rating.caption', { time: formatTime(createdAt) })}
      </AppText>
    </Card>
  );
});
