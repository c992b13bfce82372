import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from '@/components/layout/stack';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { useStyles } from './thread-pane.styles';
import { ThreadPresence, type ThreadPresenceProps } from './thread-presence';
import { ThreadSkeleton } from './thread-skeleton';

interface ThreadPaneProps extends ThreadPresenceProps, PropsWithChildren {
  query: QueryResult<unknown>;
  /** Unsent messages show even when the history could not be loaded. */
  hasItems: boolean;
  offlineMessage: string;
  errorTitle: string;
}

/** The area above a composer, with its loading, error and offline states. `children` is the `ThreadList`. */
export function ThreadPane({
  query,
  hasItems,
  offlineMessage,
  errorTitle,
  children,
  ...presenceProps
}: ThreadPaneProps): ReactElement {
  const styles = useStyles();
  const itemsQuery = { ...query, data: hasItems || query.data };
  return (
    <Column isFlexible style={styles.thread}>
      <ConnectionBanner isFlush query={query} offlineMessage={offlineMessage} />
      <QueryView query={itemsQuery} skeleton={<ThreadSkeleton />} errorTitle={errorTitle}>
        {() => children}
      </QueryView>
      <ThreadPresence {...presenceProps} />
    </Column>
  );
}
