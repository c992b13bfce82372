import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { reviewItemsQuery } from '../attendance-queries';
import { ReviewItemRow } from './review-item-row';

const VISIBLE_ITEM_COUNT = 3;

export function ReviewSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useQuery(reviewItemsQuery).data?.items ?? [];
  if (items.length === 0) return null;

  const action = { label: t('common.seeAll'), onPress: () => navigation.navigate('AttendanceReviews') };
  return (
    <Section title={t('attendance.reviews.title')} action={items.length > VISIBLE_ITEM_COUNT ? action : undefined}>
      <Card hasDividers>
        {items.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
          <ReviewItemRow key={item.id} item={item} />
        ))}
      </Card>
    </Section>
  );
}
