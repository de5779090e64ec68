import { type Attempt, attemptRoutes } from '@learning/core/contract/attempts';
import { type AnswerSheet, mergeSheets, nextRevision } from '@learning/core/rules/answers';
import type { Answer } from '@learning/core/rules/scoring';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { nowMs } from '../services/clock';
import { enqueue } from '../store/queue';
import { useUserStorage } from './useSession';
import { useAppDispatch } from './useStore';

const TYPING_PAUSE = 600;

/** What this device has answered, and where it stopped. */
export interface SavedSheet extends AnswerSheet {
  index: number;
}

export const savedSheetKey = (attemptId: string): string => `attempt/${attemptId}`;

/** Undefined while it is read from the device, and null where there is none. */
export function useSavedSheet(attemptId: string): SavedSheet | null | undefined {
  const storage = useUserStorage();
  const [saved, setSaved] = useState<SavedSheet | null>();
  useEffect(() => {
    storage.get<SavedSheet>(savedSheetKey(attemptId)).then(setSaved, () => setSaved(null));
  }, [storage, attemptId]);
  return saved;
}

export interface AnswerSheetState {
  sheet: AnswerSheet;
  index: number;
  /** Whether the latest change is on the device's storage. */
  storing: 'done' | 'pending' | 'failed';
  answer: (questionId: string, answer: Answer) => void;
  goTo: (index: number) => void;
}

/** The server's answers under this device's. Each change is stored, then queued. */
export function useAnswerSheet(attempt: Attempt, saved: SavedSheet | null): AnswerSheetState {
  const { id, courseId, courseTitle, questions } = attempt;
  const dispatch = useAppDispatch();
  const storage = useUserStorage();
  const [own, setOwn] = useState<AnswerSheet>({
    answers: saved?.answers ?? {},
    revisions: saved?.revisions ?? {},
  });
  const [index, goTo] = useState(
    () =>
      saved?.index ??
      Math.max(
        0,
        questions.findIndex(each => !(each.id in attempt.answers)),
      ),
  );
  const [stored, setStored] = useState<AnswerSheet | 'failed'>(own);
  const sheet = useMemo(() => mergeSheets(attempt, own), [attempt, own]);

  useEffect(() => {
    storage.set(savedSheetKey(id), { ...own, index }).then(
      () => setStored(own),
      () => setStored('failed'),
    );
  }, [storage, id, own, index]);

  // One entry holds all of this device's answers, so late ones reach the server together.
  const send = useCallback(
    (body: AnswerSheet) => {
      const options = { key: `answers/${id}`, lane: courseId, label: `Answers for ${courseTitle}` };
      dispatch(enqueue(attemptRoutes.saveAnswers, { params: { id }, body }, options)).catch(() =>
        setStored('failed'),
      );
    },
    [dispatch, id, courseId, courseTitle],
  );
  const isAhead = Object.entries(own.revisions).some(
    ([questionId, revision]) => revision > (attempt.revisions[questionId] ?? 0),
  );
  const typing = useRef(false);
  const unsent = useRef<AnswerSheet>(null);
  const sendUnsent = useCallback(() => {
    if (unsent.current) send(unsent.current);
    unsent.current = null;
  }, [send]);
  useEffect(() => {
    unsent.current = isAhead ? own : null;
    const pause = setTimeout(sendUnsent, typing.current ? TYPING_PAUSE : 0);
    return () => clearTimeout(pause);
  }, [own, isAhead, sendUnsent]);
  useEffect(() => sendUnsent, [sendUnsent]);

  return {
    sheet,
    index,
    goTo,
    storing: stored === 'failed' ? stored : stored === own ? 'done' : 'pending',
    answer(questionId, answer) {
      typing.current = typeof answer === 'string';
      const revision = nextRevision(sheet.revisions[questionId], nowMs());
      setOwn(({ answers, revisions }) => ({
        answers: { ...answers, [questionId]: answer },
        revisions: { ...revisions, [questionId]: revision },
      }));
    },
  };
}
