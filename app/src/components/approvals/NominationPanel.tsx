import type { Nomination } from '@learning/core/contract/enrollments';
import { isOpen } from '@learning/core/rules/nomination';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { useNominationQuery } from '../../services/EnrollmentService';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Skeleton } from '../Skeleton';
import { NominateForm } from './NominateForm';
import { StandingNotice } from './StandingNotice';
import { StepTrail } from './StepTrail';
import { WithdrawButton } from './WithdrawButton';

function OwnPlace({
  courseId,
  nomination,
}: {
  courseId: string;
  nomination: Nomination;
}): ReactElement | null {
  const { enrollment } = nomination;
  const navigation = useAppNavigation();
  if (enrollment?.status === 'completed') return null;
  const open = enrollment && isOpen(enrollment.status);
  return (
    <Card>
      {enrollment && <StandingNotice enrollment={enrollment} brief />}
      {!!enrollment?.step && <StepTrail request={{ ...enrollment, step: enrollment.step }} />}
      {!open && <NominateForm courseId={courseId} nomination={nomination} />}
      {enrollment && (
        <ButtonRow>
          <Button
            label="Timeline"
            variant="secondary"
            onPress={() => navigation.navigate('EnrollmentDetail', { id: enrollment.id })}
          />
          {enrollment.mayWithdraw && <WithdrawButton enrollment={enrollment} />}
        </ButtonRow>
      )}
    </Card>
  );
}

function OthersPlaces({ courseId }: { courseId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useUser();
  return (
    <RowGroup>
      <Row
        icon="account-multiple-plus"
        title="Nominate my team"
        onPress={() => navigation.navigate('NominateTeam', { courseId })}
      />
      {role === 'admin' && (
        <Row
          icon="clipboard-account"
          tone="accent"
          title="Assign course"
          onPress={() => navigation.navigate('AssignCourse', { courseId })}
        />
      )}
    </RowGroup>
  );
}

/** On a course: how to join it, where the viewer's request stands, and how to enrol others. */
export function NominationPanel({ courseId }: { courseId: string }): ReactElement {
  const query = useNominationQuery({ params: { id: courseId } });
  return (
    <QueryView query={query} skeleton={<Skeleton count={1} height={96} />}>
      {nomination => (
        <>
          <OwnPlace courseId={courseId} nomination={nomination} />
          {nomination.mayNominateOthers && <OthersPlaces courseId={courseId} />}
        </>
      )}
    </QueryView>
  );
}
