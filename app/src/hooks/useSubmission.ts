import type { Attempt } from '@learning/core/contract/attempts';
import type { AnswerSheet } from '@learning/core/rules/answers';
import { SECOND } from '@learning/core/rules/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { startTicker } from '../device/ticker';
import { type ApiError, toApiError } from '../services/apiError';
import { useSubmitAttemptMutation } from '../services/AttemptService';
import { flushQueue } from '../store/queue';
import { useAction } from './useAction';
import { savedSheetKey } from './useAnswerSheet';
import { useTimeIsUp } from './useDeadline';
import { useOnline, useUserStorage } from './useSession';
import { useAppDispatch } from './useStore';

const RETRY_EVERY = 10 * SECOND;

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Time has run out. The answers are locked, and submitting goes on by itself. */
  over: boolean;
  failure: ApiError | null;
}

export function useSubmission(
  attempt: Attempt,
  sheet: AnswerSheet,
  onResult: (result: Attempt) => void,
): Submission {
  const { id, courseId } = attempt;
  const dispatch = useAppDispatch();
  const storage = useUserStorage();
  const online = useOnline();
  const [send] = useSubmitAttemptMutation();
  const [failure, setFailure] = useState<ApiError | null>(null);
  const over = useTimeIsUp(attempt.deadlineAt) || attempt.status === 'submitted';

  const { run: submit, busy } = useAction(
    async () => {
      await dispatch(flushQueue(courseId));
      onResult(await send({ params: { id }, body: sheet }).unwrap());
      await storage.remove(savedSheetKey(id));
    },
    error => setFailure(toApiError(error)),
  );

  const submitLatest = useEffectEvent(submit);
  useEffect(() => {
    if (!over) return;
    submitLatest();
    return startTicker(() => submitLatest(), RETRY_EVERY);
  }, [over, online]);

  return { submit, busy, over, failure };
}
