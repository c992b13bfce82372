import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { MAX_TERM_LENGTH } from '@/domains/search/components/search-layout';
import type { ChatThreadIdentity } from '@/infrastructure/api/generated';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';
import { getThreadTitle } from '../chat-format';
import { type ChatTarget, getTargetThread, useChatTargets } from '../chat-targets';
import { ThreadAvatar } from './thread-avatar';

const MAX_VISIBLE_COUNT = 40;

function ChatPicker({ onSelect }: { onSelect: (target: ChatTarget) => void }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useChatTargets(useDebouncedValue(searchText.trim().slice(0, MAX_TERM_LENGTH)));

  return (
    <>
      <SearchField placeholder={t('chat.picker.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView
        query={query}
        skeleton={<ListSkeleton hasPills={false} rowCount={4} />}
        errorTitle={t('chat.loadError')}
      >
        {(targets) => (
          <>
            <Card hasDividers>
              {targets.slice(0, MAX_VISIBLE_COUNT).map((target) => (
                <ListRow
                  key={target.id}
                  title={getThreadTitle(target)}
                  leading={<ThreadAvatar thread={target} size={40} />}
                  isCompact
                  onPress={() => onSelect(target)}
                />
              ))}
              {targets.length === 0 && <ListRow icon="search-outline" title={t('chat.picker.noMatches')} />}
            </Card>
            {targets.length > MAX_VISIBLE_COUNT && (
              <AppText variant="caption" color="textMuted" isCentered>
                {t('members.searchForMore')}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

interface ChatPickerSheetProps extends SheetControlProps {
  title: string;
  /** Called after the sheet closes. Choosing a colleague first creates the direct thread, if there is none. */
  onSelect: (thread: ChatThreadIdentity) => void;
}

export function ChatPickerSheet({ onSelect, ...sheetProps }: ChatPickerSheetProps): ReactElement {
  function selectTarget(target: ChatTarget): void {
    sheetProps.onClose();
    getTargetThread(target).then(onSelect).catch(showErrorToast);
  }

  return (
    <Sheet {...sheetProps}>
      <ChatPicker onSelect={selectTarget} />
    </Sheet>
  );
}
