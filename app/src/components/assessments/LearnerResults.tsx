import {
  type AssessmentReport,
  type LearnerResult,
  type Outcome,
  OUTCOMES,
} from '@learning/core/contract/marking';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAssessmentResultsInfiniteQuery } from '../../services/AssessmentService';
import { countOf } from '../../services/wording';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { CountStrip } from '../CountStrip';
import { EmptyState } from '../EmptyState';
import { FilterChip } from '../FilterChip';
import { PagedList } from '../PagedList';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { LearnerResultSheet } from './LearnerResultSheet';
import { OUTCOME_LOOKS } from './looks';

const facts = ({ learner, bestScore, attempts }: LearnerResult): string =>
  bestScore === null
    ? learner.department
    : `Best ${bestScore}% · ${countOf(attempts.length, 'attempt')}`;

export function LearnerResults({
  courseId,
  report,
}: {
  courseId: string;
  report?: AssessmentReport;
}): ReactElement {
  const [q, setQ] = useState('');
  const [outcome, setOutcome] = useState<Outcome>();
  const [chosen, setChosen] = useState<LearnerResult>();
  const query = useAssessmentResultsInfiniteQuery({
    params: { id: courseId },
    query: { q, outcome },
  });
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            <CountStrip
              counts={OUTCOMES.map(each => ({
                ...OUTCOME_LOOKS[each],
                value: report?.counts[each] ?? '–',
              }))}
            />
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <SearchField label="Search learners" value={q} onChange={setQ} />
              </View>
              <FilterChip
                label="Show"
                value={outcome ?? null}
                onChange={value => setOutcome(OUTCOMES.find(each => each === value))}
                options={OUTCOMES.map(value => ({ value, label: OUTCOME_LOOKS[value].label }))}
              />
            </View>
          </>
        }
        empty={
          q || outcome ? (
            <EmptyState
              icon="account-search"
              title="Nobody matches"
              hint="Try another name or filter."
            />
          ) : (
            <EmptyState
              icon="account-school"
              title="No learners yet"
              hint="People appear here once they are on the course."
            />
          )
        }
        renderItem={result => (
          <Card onPress={() => setChosen(result)}>
            <Row
              title={result.learner.name}
              subtitle={facts(result)}
              leading={<Avatar name={result.learner.name} />}
              trailing={<Pill {...OUTCOME_LOOKS[result.outcome]} />}
            />
          </Card>
        )}
      />
      {chosen && report && (
        <LearnerResultSheet result={chosen} report={report} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
