import { useState, type ReactElement } from 'react';
import { PersonPicker } from '../../components/people/PersonPicker';
import { ActivityTimeline } from '../../components/reports/ActivityTimeline';
import { CourseSummaries } from '../../components/reports/CourseSummaries';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { useCourseSummariesInfiniteQuery } from '../../services/ReportService';

const TABS = [
  { value: 'activity', label: 'Activity', icon: 'timeline-clock' },
  { value: 'courses', label: 'By course', icon: 'school' },
] as const;

export default function ReportsScreen(params: { userId?: string }): ReactElement {
  const user = useUser();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('activity');
  const userId = params.userId ?? user.id;
  const { currentData } = useCourseSummariesInfiniteQuery({ query: { userId } });
  const Report = tab === 'activity' ? ActivityTimeline : CourseSummaries;

  const picker = user.role !== 'learner' && (
    <PersonPicker
      label="Report for"
      among={user.role === 'admin' ? 'everyone' : 'below'}
      known={[currentData?.pages[0]?.person]}
      noneLabel="Myself"
      value={userId === user.id ? null : userId}
      onChange={chosen => navigation.setParams({ userId: chosen ?? undefined })}
    />
  );
  return (
    <Screen
      title="Reports"
      scroll={false}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      <Report userId={userId} header={picker} />
    </Screen>
  );
}
