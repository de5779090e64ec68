import { type CourseDetail, type CourseInput, courseInput } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { CourseFields } from '../../components/authoring/CourseFields';
import { SaveFooter } from '../../components/authoring/SaveFooter';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useVersionedEdit } from '../../hooks/useVersionedEdit';
import { useAppNavigation } from '../../navigation/screens';
import { useCreateCourseMutation, useUpdateCourseMutation } from '../../services/AuthoringService';

const NEW_COURSE: CourseInput = {
  title: '',
  description: '',
  icon: 'book',
  durationMin: 30,
  kpiTags: [],
  targetRoles: [],
  requiresApproval: false,
  nominationOpensAt: null,
  nominationClosesAt: null,
  prerequisiteIds: [],
  passMark: 60,
  certificateTemplate: 'classic',
};

/** A course's details, for a new course or an existing one. */
export function CourseForm({ course }: { course?: CourseDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [create] = useCreateCourseMutation();
  const [update] = useUpdateCourseMutation();
  const latest: CourseInput = course ?? NEW_COURSE;
  const edit = useVersionedEdit(latest, course?.version);
  const form = useApiForm(courseInput, {
    defaultValues: edit.initial,
    async onSubmit(values) {
      if (course) {
        await update({ params: { id: course.id }, body: edit.changesIn(values) }).unwrap();
        showToast('Course saved');
        navigation.goBack();
      } else {
        const { id } = await create({ body: values }).unwrap();
        navigation.replace('CourseEditor', { id });
      }
    },
  });

  return (
    <Screen
      title={course ? 'Course details' : 'New course'}
      subtitle={course?.title ?? 'It stays a draft until you publish it'}
      footer={<SaveFooter form={form} edit={edit} label={course ? 'Save' : 'Create course'} onReload={() => form.reset(latest)} />}
    >
      <CourseFields control={form.control} prerequisites={course?.prerequisites ?? []} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
