import { attemptApi, ownAttempt, useStartAttemptMutation } from '../services/AttemptService';
import { flushQueue } from '../store/queue';
import { useAppDispatch } from './useStore';

/** Starts an attempt, or finds the open one, and answers its id with its questions in the cache. */
export function useStartAttempt(): (of: {
  assessmentId: string;
  courseId: string;
}) => Promise<string> {
  const dispatch = useAppDispatch();
  const [start] = useStartAttemptMutation();
  return async ({ assessmentId, courseId }) => {
    // The last module's completion may still be waiting.
    await dispatch(flushQueue(courseId));
    const attempt = await start({ body: { assessmentId } }).unwrap();
    await dispatch(attemptApi.util.upsertQueryData('attempt', ownAttempt(attempt.id), attempt));
    return attempt.id;
  };
}
