import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { StandingNotice } from './StandingNotice';
import { Timeline } from './Timeline';
import { courseFacts } from './wording';

/** The top of a request's screen, for its learner and its approver alike. */
export function RequestSummary({ enrollment }: { enrollment: EnrollmentDetail }): ReactElement {
  const { learner, course } = enrollment;
  const navigation = useAppNavigation();
  const own = useUser().id === learner.id;
  return (
    <>
      <Card>
        {!own && (
          <>
            <Row
              leading={<Avatar name={learner.name} />}
              title={learner.name}
              subtitle={`${learner.jobRole} · ${learner.department}`}
            />
            <Divider />
          </>
        )}
        <Row
          icon="school"
          title={course.title}
          subtitle={courseFacts(course)}
          onPress={() => navigation.navigate('CourseDetail', { id: course.id })}
        />
        <StandingNotice enrollment={enrollment} />
      </Card>
      <Card title="Timeline">
        <Timeline enrollment={enrollment} />
      </Card>
    </>
  );
}
