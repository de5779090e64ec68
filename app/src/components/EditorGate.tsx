import { useEffect, useState, type ReactElement } from 'react';
import { visibleData, type QueryResult } from '../types/query';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface Props<Data> {
  /** Of the screen that shows until the record has loaded. */
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Opens an editor on a fresh copy of its record, and keeps it open whatever later refreshes bring. */
export function EditorGate<Data>({ title, query, children }: Props<Data>): ReactElement {
  const [loaded, setLoaded] = useState<Data>();
  // The first render can hold a cached answer whose refresh has not begun.
  const [asked, setAsked] = useState(false);
  const fresh = asked && !query.isFetching && !query.error ? visibleData(query) : undefined;
  useEffect(() => setAsked(true), []);
  if (loaded === undefined && fresh !== undefined) setLoaded(fresh);

  return loaded === undefined ? (
    <Screen title={title}>
      <QueryView query={{ ...query, currentData: undefined }}>{() => null}</QueryView>
    </Screen>
  ) : (
    children(loaded)
  );
}
