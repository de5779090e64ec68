import type { CourseDetail } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/screens';
import { useDuplicateCourseMutation } from '../../services/AuthoringService';
import { Button } from '../Button';
import { assessmentFacts } from '../courses/AssessmentRow';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { showToast } from '../Toast';

/** The rest of what an admin does with a course, each on a screen of its own. */
export function CourseLinks({ course }: { course: CourseDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [duplicate] = useDuplicateCourseMutation();
  const courseId = course.id;

  async function openCopy(): Promise<void> {
    const { id } = await duplicate({ params: { id: courseId } }).unwrap();
    showToast('Copied as a draft');
    navigation.replace('CourseEditor', { id });
  }

  return (
    <>
      <Section title="Setup">
        <RowGroup>
          <Row icon="pencil" title="Details" subtitle="Description, KPIs, nomination and certificate" onPress={() => navigation.navigate('CourseSettings', { id: courseId })} />
          <Row icon="clipboard-text" tone="pending" title="Assessment" subtitle={assessmentFacts(course) || 'None: finishing the modules completes the course'} onPress={() => navigation.navigate('AssessmentEditor', { courseId })} />
          <Row icon="account-check" tone="success" title="Approval steps" subtitle={course.requiresApproval ? 'Nominations need approval' : 'Anyone can join at once'} onPress={() => navigation.navigate('WorkflowEditor', { courseId })} />
          <Row icon="calendar-plus" tone="info" title="Schedule a session" subtitle="Virtual or in person" onPress={() => navigation.navigate('SessionEditor', { courseId })} />
        </RowGroup>
      </Section>
      <Section title="Learners">
        <RowGroup>
          <Row icon="card-text" title="Course page" subtitle="As it opens from the catalog, with its reviews" onPress={() => navigation.push('CourseDetail', { id: courseId })} />
          {course.published && <Row icon="account-multiple-plus" tone="accent" title="Assign" subtitle="To people, a department or a job role" onPress={() => navigation.navigate('AssignCourse', { courseId })} />}
          {course.assessment && <Row icon="chart-bar" tone="info" title="Assessment report" subtitle="Who passed, and how each question fared" onPress={() => navigation.navigate('AssessmentReport', { courseId })} />}
        </RowGroup>
      </Section>
      <Button variant="secondary" icon="content-copy" label="Duplicate course" onPress={openCopy} />
    </>
  );
}
