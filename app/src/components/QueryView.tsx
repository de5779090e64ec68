import { use, type ReactElement, type ReactNode } from 'react';
import { visibleData, type QueryResult } from '../types/query';
import { ErrorState } from './ErrorState';
import { LayoutContext, ScreenBody } from './ScreenBody';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, or else its error, or else a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton count={3} height={56} />,
  children,
}: Props<Data>): ReactElement {
  const { padded } = use(LayoutContext);
  const data = visibleData(query);
  if (data !== undefined) return <>{children(data)}</>;

  const state =
    query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      skeleton
    );
  return padded ? <>{state}</> : <ScreenBody>{state}</ScreenBody>;
}
