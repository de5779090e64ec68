import { enrollmentRoutes, MAX_NOTE, type Nomination } from '@learning/core/contract/enrollments';
import { SECOND } from '@learning/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useDraft } from '../../hooks/useDraft';
import { useDates, useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useNominateMutation } from '../../services/EnrollmentService';
import { Button } from '../Button';
import { Fact } from '../Fact';
import { FormError } from '../FormError';
import { FormTextField } from '../FormFields';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { PlannedSteps } from './Timeline';

interface Props {
  courseId: string;
  nomination: Nomination;
}

export function NominateForm({ courseId, nomination }: Props): ReactElement {
  const { steps, closesAt, missingPrerequisites } = nomination;
  const navigation = useAppNavigation();
  const dates = useDates();
  const now = useNow(10 * SECOND);
  const [nominate] = useNominateMutation();
  const [noting, setNoting] = useState(false);
  const form = useApiForm(enrollmentRoutes.create.body, {
    defaultValues: { courseId, note: '' },
    onSubmit: async body => {
      const { status } = await nominate({ body }).unwrap();
      draft.clear();
      showToast(status === 'pending_approval' ? 'Nomination sent' : 'You are enrolled');
    },
  });
  const draft = useDraft(`nomination/${courseId}`, form);

  const lifted = !!nomination.obstacle?.until && now >= nomination.obstacle.until;
  const obstacle = lifted ? null : nomination.obstacle;
  if (obstacle) {
    const lead =
      obstacle.code === 'too_soon' ? 'You can nominate again from' : 'Nominations open on';
    return (
      <>
        <Button label="Nominate" disabled onPress={form.submit} />
        <Notice icon={obstacle.until ? 'clock' : 'lock'}>
          {obstacle.until
            ? `${lead} ${dates.longDay(obstacle.until)} at ${dates.time(obstacle.until)}.`
            : obstacle.message}
        </Notice>
        {obstacle.code === 'prerequisites' &&
          missingPrerequisites.map(({ id, title }) => (
            <Row
              key={id}
              icon="school"
              title={title}
              onPress={() => navigation.push('CourseDetail', { id })}
            />
          ))}
      </>
    );
  }

  return (
    <>
      {steps.length === 0 ? (
        <Fact icon="lightning-bolt">No approval needed. You can start at once.</Fact>
      ) : (
        <>
          <Text variant="section" level={2}>
            Who will approve
          </Text>
          <PlannedSteps steps={steps} />
          {noting || draft.restored ? (
            <FormTextField
              control={form.control}
              name="note"
              label="Note (optional)"
              placeholder="Why this course, and why now?"
              autoFocus={noting}
              lines={3}
              limit={MAX_NOTE}
            />
          ) : (
            <Button
              label="Add a note"
              icon="pencil"
              variant="link"
              className="-my-1 -ml-2 self-start"
              onPress={() => setNoting(true)}
            />
          )}
        </>
      )}
      {!!closesAt && <Fact icon="clock">Nominations close: {dates.dayAndTime(closesAt)}</Fact>}
      <FormError control={form.control} />
      <Button label="Nominate" busy={form.busy} onPress={form.submit} />
    </>
  );
}
