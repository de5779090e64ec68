import { use, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { cn } from '../config/classNames';
import { toApiError } from '../services/apiError';
import { visibleData, type PagedResult } from '../types/query';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { LayoutContext, useColumn, useRefreshControl } from './ScreenBody';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

// Read from the query's type, since inference gives up inside RTK Query's union of states.
type ItemOf<Query extends PagedResult<unknown>> = NonNullable<
  Query['currentData']
>['pages'][number]['items'][number];

interface Props<Query, Item> {
  query: Query;
  renderItem: (item: Item, index: number, items: readonly Item[]) => ReactElement | null;
  /** Needed only where items have no `id`. */
  keyOf?: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** A closing line after the last item. */
  endNote?: string;
  className?: string;
}

const idOf = (item: unknown): string => (item as { id: string }).id;

/** A virtualised list over an infinite query, with its loading, empty and error states. */
export function PagedList<Query extends PagedResult<unknown>>({
  query,
  renderItem,
  keyOf = idOf,
  empty,
  header,
  endNote,
  className,
}: Props<Query, ItemOf<Query>>): ReactElement {
  const { error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = query;
  const { wide } = use(LayoutContext);
  const layout = useMemo(() => ({ wide, padded: true }), [wide]);
  const pages = visibleData(query)?.pages;
  // An item that moved between two requests can arrive on both pages.
  const items = useMemo(
    () => [
      ...new Map(
        pages?.flatMap(page => page.items.map(item => [keyOf(item), item] as const)),
      ).values(),
    ],
    [pages, keyOf],
  );
  const failed = !!error && !isFetching;

  const placeholder = (): ReactNode => {
    if (pages) return hasNextPage ? null : empty;
    return failed ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
  };
  const ending = (): ReactNode => {
    if (!pages) return null;
    if (isFetchingNextPage) return <Skeleton count={1} />;
    if (hasNextPage && failed) {
      return (
        <Notice tone="warning" action={{ label: 'Try again', onPress: fetchNextPage }}>
          {toApiError(error).message}
        </Notice>
      );
    }
    if (hasNextPage) return <Button variant="link" label="Show more" onPress={fetchNextPage} />;
    return (
      !!endNote &&
      items.length > 0 && (
        <Text variant="caption" className="py-1 text-center">
          {endNote}
        </Text>
      )
    );
  };

  return (
    <LayoutContext value={layout}>
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index, items)}
        ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
        ListEmptyComponent={<View>{placeholder()}</View>}
        ListFooterComponent={<View>{ending()}</View>}
        onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
        onEndReachedThreshold={1}
        initialNumToRender={12}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(refetch)}
        className="flex-1 web:-outline-offset-2"
        contentContainerClassName={cn(useColumn(), 'gap-2.5 py-3', className)}
      />
    </LayoutContext>
  );
}
