import type { Survey } from '@learning/core/contract/surveys';
import type { ReactElement } from 'react';
import { BlogList } from '../../components/community/BlogList';
import { DocumentList } from '../../components/community/DocumentList';
import { QuestionList } from '../../components/community/QuestionList';
import { SurveyList } from '../../components/community/SurveyList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useAppNavigation } from '../../navigation/screens';

const TABS = [
  { value: 'forum', label: 'Forum' },
  { value: 'surveys', label: 'Surveys' },
  { value: 'documents', label: 'Documents' },
  { value: 'blog', label: 'Blog' },
] as const;

function surveyPill({ answered }: Survey, open: boolean): ReactElement {
  if (answered) return <Pill label="Answered" tone="success" icon="check" />;
  return open ? <Pill label="To answer" tone="pending" /> : <Pill label="Closed" tone="neutral" />;
}

export default function CommunityScreen(params: { tab?: string }): ReactElement {
  const navigation = useAppNavigation();
  const shown = TABS.find(tab => tab.value === params.tab)?.value ?? 'forum';
  return (
    <Screen
      title="Community"
      scroll={false}
      tabs={<Tabs tabs={TABS} value={shown} onChange={tab => navigation.setParams({ tab })} />}
    >
      {shown === 'forum' && <QuestionList />}
      {shown === 'surveys' && (
        <SurveyList pillOf={surveyPill} onOpen={id => navigation.navigate('Survey', { id })} />
      )}
      {shown === 'documents' && <DocumentList />}
      {shown === 'blog' && <BlogList onOpen={id => navigation.navigate('BlogPost', { id })} />}
    </Screen>
  );
}
