import { useEffect, useReducer, useState, type ComponentType, type ReactElement } from 'react';
import { OFFLINE } from '../services/apiError';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

type OnDemand<Props> = ComponentType<Props> & { preload(): void };

/** A heavy part of a screen, whose code is fetched apart from the screen's own. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): OnDemand<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const fetchCode = (): Promise<boolean> =>
    load().then(
      module => Boolean((Loaded = module.default)),
      () => false,
    );

  function Part(props: Props): ReactElement {
    const [tries, retry] = useReducer((count: number) => count + 1, 0);
    const [arrived, setArrived] = useState<boolean>();
    useEffect(() => {
      if (!Loaded) void fetchCode().then(setArrived);
    }, [tries]);

    if (Loaded) return <Loaded {...props} />;
    return arrived === false ? (
      <ErrorState error={OFFLINE} onRetry={retry} />
    ) : (
      <Skeleton count={2} />
    );
  }
  return Object.assign(Part, { preload: fetchCode });
}
