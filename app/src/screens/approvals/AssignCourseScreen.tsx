import { assignmentInput, type AssignmentInput } from '@learning/core/contract/enrollments';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ASSIGNMENT_STAGES, AssignmentPreview } from '../../components/approvals/AssignmentPreview';
import { counted } from '../../components/approvals/wording';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { FormInstantField, FormMultiPicker } from '../../components/FormFields';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useAppNavigation } from '../../navigation/screens';
import { now } from '../../services/clock';
import { useAssignCourseMutation, useNominationQuery } from '../../services/EnrollmentService';
import { useListsQuery } from '../../services/PeopleService';

const audienceInput = assignmentInput.refine(({ dueAt }) => !dueAt || dueAt > now(), {
  path: ['dueAt'],
  error: 'Choose a due date in the future.',
});

export default function AssignCourseScreen({ courseId }: { courseId: string }): ReactElement {
  const navigation = useAppNavigation();
  const params = { id: courseId };
  const course = useNominationQuery({ params });
  const { data: lists } = useListsQuery();
  const people = usePeopleOptions();
  const [assignCourse] = useAssignCourseMutation();
  const [audience, setAudience] = useState<AssignmentInput>();
  const form = useApiForm(audienceInput, {
    defaultValues: { userIds: [], departments: [], jobRoles: [], dueAt: null },
    onSubmit: setAudience,
  });
  const { control } = form;
  const courseTitle = course.currentData?.title;

  return (
    <>
      {audience && (
        <AssignmentPreview
          {...{ courseId, courseTitle, audience }}
          onBack={() => setAudience(undefined)}
          onAssign={async () => {
            const { affected } = await assignCourse({ params, body: audience }).unwrap();
            showToast(`Assigned to ${counted(affected, 'person', 'people')}`);
            navigation.popTo('CourseDetail', params);
          }}
        />
      )}
      {/* Hidden and not unmounted, since the picker holds the names of the people chosen. */}
      <View className={audience ? 'hidden' : 'flex-1'}>
        <Screen
          title="Assign course"
          subtitle={courseTitle}
          footer={
            <>
              <FormError control={control} />
              <Button label="Preview" onPress={form.submit} />
            </>
          }
        >
          <QueryView query={course}>
            {() => (
              <>
                <StepIndicator steps={ASSIGNMENT_STAGES} current={0} />
                <Card title="Who" subtitle="Everyone who matches any of these." className="gap-4">
                  <FormMultiPicker control={control} name="userIds" label="People" {...people} />
                  <FormMultiPicker
                    control={control}
                    name="departments"
                    label="Departments"
                    options={lists?.departments.values}
                  />
                  <FormMultiPicker
                    control={control}
                    name="jobRoles"
                    label="Job roles"
                    options={lists?.jobRoles.values}
                  />
                </Card>
                <Card title="When">
                  <FormInstantField
                    control={control}
                    name="dueAt"
                    label="Due"
                    hint="Optional"
                    clearable
                  />
                </Card>
                <Notice>
                  An assignment needs no approval, ignores the nomination window and prerequisites,
                  and can’t be withdrawn by the learner. Your own place still goes through the
                  approval steps.
                </Notice>
              </>
            )}
          </QueryView>
          <LeaveGuard form={form} />
        </Screen>
      </View>
    </>
  );
}
