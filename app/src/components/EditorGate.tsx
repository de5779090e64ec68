import { useState, type ReactElement } from 'react';
import { useFreshOnce } from '../hooks/useFreshOnce';
import { visibleData, type QueryResult } from '../types/query';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface Props<Data> {
  /** Of the screen that shows until the record has loaded. */
  title: string;
  query: QueryResult<Data> & { fulfilledTimeStamp?: number };
  children: (data: Data) => ReactElement;
}

/** Opens an editor on a fresh copy of its record, and keeps it open whatever later refreshes bring. */
export function EditorGate<Data>({ title, query, children }: Props<Data>): ReactElement {
  const fresh = useFreshOnce(query);
  const data = visibleData(fresh);
  const [loaded, setLoaded] = useState(data);
  if (loaded === undefined && data !== undefined) setLoaded(data);

  return loaded === undefined ? (
    <Screen title={title}>
      <QueryView query={fresh}>{() => null}</QueryView>
    </Screen>
  ) : (
    children(loaded)
  );
}
