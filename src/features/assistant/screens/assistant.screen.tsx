import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast } from '@/components/overlays/toast.store';
import { EmptyState } from '@/components/states/empty-state';
import { QueryView } from '@/components/states/query-view';
import { assistantStatusQuery } from '@/domains/assistant/assistant.service';
import { AssistantHeading } from '@/domains/assistant/components/assistant-heading';
import { ThreadSkeleton } from '@/domains/messaging/components/thread-skeleton';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { AssistantChat } from '../components/assistant-chat';
import { clearHistory, historyQuery } from '../history.service';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const statusQuery = useQuery(assistantStatusQuery);
  const history = usePaginatedQuery(historyQuery);

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) await clearHistory().catch(showErrorToast);
  }

  const clearButton = Boolean(history.data?.items.length) && (
    <IconButton icon="trash-outline" label={t('assistant.clear.action')} onPress={() => void confirmClearing()} />
  );

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={<AssistantHeading status={statusQuery.data} />} actions={clearButton} />}
    >
      <QueryView query={statusQuery} skeleton={<ThreadSkeleton />} errorTitle={t('assistant.loadError')}>
        {(status) =>
          status.modelName === null ? (
            <EmptyState
              icon="sparkles"
              tone="neutral"
              title={t('assistant.notConfigured.title')}
              message={t('assistant.notConfigured.message')}
            />
          ) : (
            <AssistantChat status={status} history={history} />
          )
        }
      </QueryView>
    </Screen>
  );
}
