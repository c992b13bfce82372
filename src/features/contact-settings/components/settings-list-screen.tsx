import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';

interface SettingsListScreenProps<TItem> {
  /** Selects the screen's texts. */
  subject: 'tags' | 'fields';
  icon: IconName;
  query: QueryResult<TItem[]>;
  renderRow: (item: TItem) => ReactElement;
  onAdd: () => void;
}

export function SettingsListScreen<TItem>({
  subject,
  icon,
  query,
  renderRow,
  onAdd,
}: SettingsListScreenProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const addAction = { icon: 'add', label: t(`contactSettings.${subject}.new`), onPress: onAdd } as const;
  const description = t(`contactSettings.${subject}.description`);

  return (
    <Screen
      header={
        <DetailHeader
          title={t(`contactSettings.${subject}.title`)}
          actions={<IconButton {...addAction} variant="filled" />}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <RowCardSkeleton rowCount={4} />
          </ScrollContent>
        }
        errorTitle={t(`contactSettings.${subject}.loadError`)}
      >
        {(items) => (
          <>
            <ConnectionBanner query={query} />
            {items.length === 0 ? (
              <EmptyState
                icon={icon}
                title={t(`contactSettings.${subject}.emptyTitle`)}
                message={description}
                action={addAction}
              />
            ) : (
              <ScrollContent onRefresh={query.refetch}>
                <AppText variant="bodySmall" color="textMuted">
                  {description}
                </AppText>
                <Card hasDividers>{items.map(renderRow)}</Card>
              </ScrollContent>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
