import {
  newSessionInput,
  type Session,
  type SessionPreview,
} from '@learning/core/contract/sessions';
import { addDays } from '@learning/core/rules/month';
import { toWallClock } from '@learning/core/rules/wallClock';
import { useRef, useState } from 'react';
import * as z from 'zod';
import { showToast } from '../components/Toast';
import { useAppNavigation } from '../navigation/screens';
import { now } from '../services/clock';
import {
  useChangeSessionMutation,
  useCreateSessionMutation,
  usePreviewNewSessionMutation,
  usePreviewSessionChangeMutation,
} from '../services/SessionService';
import { type ApiForm, useApiForm } from './useApiForm';
import { useCompany } from './useSession';
import { useTimeZone } from './useTime';

const schema = newSessionInput.required({ timeZone: true }).extend({ following: z.boolean() });
type Input = z.input<typeof schema>;
type Output = z.output<typeof schema>;

export type SessionForm = ApiForm<Input, Output>;

interface Review {
  preview: SessionPreview;
  timeZone: string;
  confirm: () => Promise<void>;
  close: () => void;
}

const USUAL_SEATS = 20;

function blank(timeZone: string, courseId: string | null): Input {
  const tomorrow = addDays(toWallClock(now(), timeZone).slice(0, 10), 1);
  return {
    title: '',
    description: '',
    type: 'in_person',
    startAt: `${tomorrow}T10:00`,
    endAt: `${tomorrow}T11:00`,
    timeZone,
    roomName: '',
    hostId: null,
    capacity: USUAL_SEATS,
    bookingRequired: false,
    courseId,
    repeat: null,
    following: false,
  };
}

const filled = (session: Session): Input => ({
  ...session,
  startAt: toWallClock(session.startAt, session.timeZone),
  endAt: toWallClock(session.endAt, session.timeZone),
  following: false,
});

/** Submitting saves at once, unless there is something to see first: then it gives a `review`. */
export function useSessionForm(
  session?: Session,
  courseId: string | null = null,
): { form: SessionForm; review: Review | null } {
  const navigation = useAppNavigation();
  const viewerZone = useTimeZone();
  const usualZone = useCompany()?.timeZone ?? viewerZone;
  const [previewNew] = usePreviewNewSessionMutation();
  const [previewChange] = usePreviewSessionChangeMutation();
  const [create] = useCreateSessionMutation();
  const [change] = useChangeSessionMutation();
  const [review, setReview] = useState<Review | null>(null);
  const saved = useRef(false);

  const asChange = ({ id, version }: Session, body: Output) => ({
    params: { id },
    body: { ...body, version },
  });

  async function save(body: Output): Promise<void> {
    const { id, seriesId } = await (
      session ? change(asChange(session, body)) : create({ body })
    ).unwrap();
    saved.current = true;
    if (session) {
      showToast('Session saved');
      navigation.goBack();
    } else {
      showToast(seriesId ? 'Series scheduled' : 'Session scheduled');
      navigation.replace('SessionDetail', { id });
    }
  }

  const form = useApiForm(schema, {
    defaultValues: session ? filled(session) : blank(usualZone, courseId),
    async onSubmit(body) {
      const preview = await (
        session ? previewChange(asChange(session, body)) : previewNew({ body })
      ).unwrap();
      if (
        preview.dates.length === 1 &&
        preview.told.count === 0 &&
        preview.doubleBookings.length === 0
      ) {
        return save(body);
      }
      setReview({
        preview,
        timeZone: body.timeZone,
        confirm: () => save(body),
        close: () => setReview(null),
      });
    },
  });

  // A form that was only previewed still holds unsaved work.
  return { form: { ...form, differsFromSubmitted: () => !saved.current }, review };
}
