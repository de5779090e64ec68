import { type LessonFile, type Module, moduleRoutes } from '@learning/core/contract/modules';
import { useCallback, useEffect, useState } from 'react';
import { lessonStore } from '../device/lessonStore';
import { type ApiError, deviceError, toApiError } from '../services/apiError';
import { apiUrl, callRoute } from '../services/client';
import { storedName } from '../store/downloads';
import type { LessonSource } from '../types/lessons';
import { useUser } from './useSession';

export async function freshSource(moduleId: string): Promise<LessonSource> {
  const { contentUrl } = await callRoute(moduleRoutes.get, { params: { id: moduleId } });
  return { uri: apiUrl(contentUrl ?? ''), onDevice: false };
}

interface Lookup {
  source?: LessonSource;
  error?: ApiError;
}

export interface LessonLookup extends Lookup {
  /** For a viewer that failed. Its link may only have expired, so a new one is tried. */
  onError: () => void;
  retry: () => Promise<void>;
}

/** The downloaded copy of a module's file if there is one, or else a link to it. */
export function useLessonSource(
  { id, courseId, contentUrl }: Module,
  file: LessonFile,
): LessonLookup {
  const name = storedName(useUser().id, courseId, file);
  // Each refresh of the course may bring a new link, which would restart the player.
  const [firstLink] = useState(apiUrl(contentUrl ?? ''));
  const [lookup, setLookup] = useState<Lookup>({});

  useEffect(() => {
    const opening = lessonStore.open(name).catch(() => null);
    void opening.then(copy =>
      setLookup({ source: { uri: copy?.uri ?? firstLink, onDevice: !!copy } }),
    );
    return () => {
      void opening.then(copy => copy?.release());
    };
  }, [name, firstLink]);

  const relink = useCallback(
    (failedUri?: string) =>
      freshSource(id).then(
        source =>
          setLookup(
            source.uri === failedUri
              ? { error: deviceError('This file could not be shown.') }
              : { source },
          ),
        (error: unknown) => setLookup({ error: toApiError(error) }),
      ),
    [id],
  );
  const uri = lookup.source?.uri;
  return {
    ...lookup,
    onError: useCallback(() => relink(uri), [relink, uri]),
    retry: () => relink(),
  };
}
