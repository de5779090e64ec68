import { type ReactElement, useState } from 'react';
import { LearnerResults } from '../../components/assessments/LearnerResults';
import { QuestionResults } from '../../components/assessments/QuestionResults';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useAssessmentReportQuery } from '../../services/AssessmentService';
import { visibleData } from '../../types/query';

const TABS = [
  { value: 'learners', label: 'Learners' },
  { value: 'questions', label: 'Questions' },
];

export default function AssessmentReportScreen({ courseId }: { courseId: string }): ReactElement {
  const [tab, setTab] = useState('learners');
  const query = useAssessmentReportQuery({ params: { id: courseId } });
  const report = visibleData(query);
  return (
    <Screen
      title="Assessment report"
      subtitle={report?.courseTitle}
      scroll={false}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'learners' && (report || !query.error) ? (
        <LearnerResults courseId={courseId} report={report} />
      ) : (
        <QueryView query={query}>
          {loaded => <QuestionResults courseId={courseId} report={loaded} />}
        </QueryView>
      )}
    </Screen>
  );
}
