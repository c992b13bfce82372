import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry, OutboxKind } from '@/infrastructure/outbox/outbox-entry';
import { discardEntry } from '../discard-entry';

interface FailedEntriesBannerProps<TPayload> {
  kind: OutboxKind<TPayload>;
  getMessage: (entryCount: number) => string;
  sheetTitle: string;
  renderRow: (entry: OutboxEntry<TPayload>, closeSheet: () => void) => ReactElement;
}

/** Goes above a list of threads, and keeps every failed entry reachable even when its thread is not in the list. */
export function FailedEntriesBanner<TPayload>({
  kind,
  getMessage,
  sheetTitle,
  renderRow,
}: FailedEntriesBannerProps<TPayload>): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const failedEntries = useOutboxEntries(kind).filter(({ state }) => state === 'failed');
  if (controlProps.isOpen && failedEntries.length === 0) closeSheet();

  return (
    <>
      {failedEntries.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={getMessage(failedEntries.length)}
          action={{ label: t('inbox.failedReplies.show'), onPress: openSheet }}
        />
      )}
      <Sheet {...controlProps} title={sheetTitle}>
        <Card hasDividers>
          {failedEntries.map((entry) => (
            <Row key={entry.id} gap="xs">
              <Column isFlexible>{renderRow(entry, closeSheet)}</Column>
              <IconButton
                variant="muted"
                icon="trash-outline"
                label={t('common.discard')}
                onPress={() => void discardEntry(entry.id)}
              />
            </Row>
          ))}
        </Card>
      </Sheet>
    </>
  );
}
