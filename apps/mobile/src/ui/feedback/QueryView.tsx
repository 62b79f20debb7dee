import type { ReactNode } from 'react';

import { ApiError, ConnectionError } from '@/api/api-errors';
import { describeError } from '@/api/error-messages';

import { EmptyState } from './EmptyState';
import { NoPermissionState } from './NoPermissionState';
import { SkeletonList } from './SkeletonList';

/** The part of a React Query result that decides which state is shown. */
interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even stale data, or else the reason that there is none. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined) return children(data);
  if (error === null) return <SkeletonList />;
  if (error instanceof ApiError && error.status === 403) return <NoPermissionState />;

  const retryAction = { label: 'Try again', onPress: refetch };
  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="offline"
        title="You are offline"
        message="This needs a connection. Reconnect, then try again."
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="error"
      title="Could not load this"
      message={error instanceof ApiError ? describeError(error) : 'Let this phone sync, then try again.'}
      action={retryAction}
    />
  );
}
