/** Renders a catalog query's data, a spinner while it loads, or an error with Retry. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingIndicator from './LoadingIndicator';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export default function QueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isPending) {
    return <LoadingIndicator />;
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="book-alert-outline"
        title="This part of the guide didn’t open"
        hint="Your notes are not affected."
      >
        <Button label="Retry" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return children(query.data);
}
