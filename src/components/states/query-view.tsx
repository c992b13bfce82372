import type { ReactElement, ReactNode } from 'react';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { ErrorView } from './error-view';

interface QueryViewProps<TData> {
  query: QueryResult<TData>;
  skeleton: ReactElement;
  errorTitle: string;
  children: (data: TData) => ReactNode;
}

/** Shows the data whenever there is any; otherwise the error, or the skeleton. */
export function QueryView<TData>({ query, skeleton, errorTitle, children }: QueryViewProps<TData>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorView title={errorTitle} error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
