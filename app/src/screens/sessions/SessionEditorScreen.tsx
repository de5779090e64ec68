import { isWallClock, type Session, SESSION_TYPES } from '@learning/core/contract/sessions';
import { VIDEO_LIMIT_MESSAGE } from '@learning/core/rules/sessions';
import { fromWallClock, shiftWallClock, wallMsBetween } from '@learning/core/rules/wallClock';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { TYPE_LOOKS } from '../../components/calendar/itemLooks';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DateField } from '../../components/DateField';
import { EditorGate } from '../../components/EditorGate';
import {
  FormDateField,
  FormNumberField,
  FormPicker,
  FormRadioField,
  FormSwitchField,
  FormTextField,
} from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { PreviewSummary } from '../../components/sessions/PreviewSummary';
import { RepeatFields } from '../../components/sessions/RepeatFields';
import { SeriesScopeField } from '../../components/sessions/SeriesScopeField';
import { ZONE_OPTIONS } from '../../config/timeZones';
import { useBoundField } from '../../hooks/useBoundField';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { type SessionForm, useSessionForm } from '../../hooks/useSessionForm';
import { useNow } from '../../hooks/useTime';
import { useCourseQuery, useCourseSearchInfiniteQuery } from '../../services/CourseService';
import { useSessionQuery } from '../../services/SessionService';

const TYPES = [...SESSION_TYPES]
  .reverse()
  .map(value => ({ value, label: TYPE_LOOKS[value].label }));

function CourseField({ form, courseId }: { form: SessionForm; courseId?: string }): ReactElement {
  const [q, setQ] = useState('');
  const { currentData: given } = useCourseQuery(
    courseId ? { params: { id: courseId } } : skipToken,
  );
  return (
    <FormPicker
      control={form.control}
      name="courseId"
      label="Course"
      hint="A course's session is open to its active and completed learners."
      noneLabel="None: open to everyone"
      options={given ? [{ value: given.id, label: given.title }] : []}
      remote={{
        query: useCourseSearchInfiniteQuery({ query: { q } }),
        onSearch: setQ,
        toOption: (course: { id: string; title: string }) => ({
          value: course.id,
          label: course.title,
        }),
      }}
    />
  );
}

/** The end follows the start, so that moving a session keeps its length. */
function TimeFields({
  form: { control, getValues, setValue },
}: {
  form: SessionForm;
}): ReactElement {
  const start = useBoundField({ control, name: 'startAt' }, '');
  const zone = useWatch({ control, name: 'timeZone' });
  const lastWhole = useRef(start.value);
  const now = useNow();
  const past = isWallClock(start.value) && (fromWallClock(start.value, zone) ?? now) < now;

  function moveStart(value: string): void {
    start.onChange(value);
    const end = getValues('endAt');
    // A year being typed passes through 0002 and 0020.
    if (isWallClock(value) && value >= '1971') {
      if (isWallClock(end)) {
        setValue('endAt', shiftWallClock(end, wallMsBetween(lastWhole.current, value)));
      }
      lastWhole.current = value;
    }
  }

  return (
    <>
      <DateField
        mode="datetime"
        label="Starts"
        hint={past ? 'This time has passed.' : undefined}
        value={start.value}
        error={start.error}
        onChange={moveStart}
      />
      <FormDateField control={control} name="endAt" mode="datetime" label="Ends" />
      <FormPicker
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Of the times above. Everyone sees them in their own zone."
        options={ZONE_OPTIONS}
      />
    </>
  );
}

function PlaceFields({
  form: { control },
  session,
}: {
  form: SessionForm;
  session?: Session;
}): ReactElement {
  const virtual = useWatch({ control, name: 'type' }) === 'virtual';
  const host = session?.hostId ? { id: session.hostId, name: session.hostName ?? '' } : null;
  return (
    <>
      <FormRadioField inline control={control} name="type" label="Type" options={TYPES} />
      {!virtual && (
        <FormTextField
          control={control}
          name="roomName"
          label="Room or place"
          placeholder="Cedar room"
        />
      )}
      <FormPicker
        control={control}
        name="hostId"
        label="Host"
        noneLabel="No host"
        {...usePeopleOptions({ known: [host] })}
      />
      <FormNumberField
        control={control}
        name="capacity"
        label="Capacity"
        suffix="seats"
        hint={virtual ? VIDEO_LIMIT_MESSAGE : undefined}
      />
      <FormSwitchField
        control={control}
        name="bookingRequired"
        label="Booking required"
        hint="On: it is offered, and goes on the calendars of those who book. Off: it is on the calendar of everyone it is open to."
      />
    </>
  );
}

function Editor({ session, courseId }: { session?: Session; courseId?: string }): ReactElement {
  const { form, review } = useSessionForm(session, courseId);
  const { control } = form;
  const { value: following, onChange: setFollowing } = useBoundField(
    { control, name: 'following' },
    false,
  );
  return (
    <FormScreen
      form={form}
      title={session ? 'Edit session' : 'New session'}
      subtitle={session?.courseTitle ?? undefined}
      submitLabel={session ? 'Save changes' : 'Schedule'}
    >
      {!!session?.seriesId && (
        <Card>
          <SeriesScopeField value={following} onChange={setFollowing} />
        </Card>
      )}
      <Card title="Basics" className="gap-4">
        <FormTextField control={control} name="title" label="Title" />
        <FormTextField
          control={control}
          name="description"
          label="Description (optional)"
          lines={3}
        />
        {!session && <CourseField form={form} courseId={courseId} />}
      </Card>
      <Card title="When" className="gap-4">
        <TimeFields form={form} />
        {!session && <RepeatFields form={form} />}
      </Card>
      <Card title="Where and who" className="gap-4">
        <PlaceFields form={form} session={session} />
      </Card>
      {review && (
        <ConfirmSheet
          visible
          title="Check before saving"
          cancelLabel="Keep editing"
          confirmLabel="Confirm"
          onConfirm={review.confirm}
          onClose={review.close}
        >
          <PreviewSummary preview={review.preview} timeZone={review.timeZone} />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}

export default function SessionEditorScreen({
  id,
  courseId,
}: {
  id?: string;
  courseId?: string;
}): ReactElement {
  const query = useSessionQuery(id ? { params: { id } } : skipToken);
  return id ? (
    <EditorGate title="Edit session" query={query}>
      {session => <Editor session={session} />}
    </EditorGate>
  ) : (
    <Editor courseId={courseId} />
  );
}
