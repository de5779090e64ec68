import {
  type AssessmentReport,
  type LearnerResult,
  type Outcome,
  OUTCOMES,
} from '@learning/core/contract/marking';
import { type ReactElement, useState } from 'react';
import { useAssessmentResultsInfiniteQuery } from '../../services/AssessmentService';
import { countOf } from '../../services/wording';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { CountStrip } from '../CountStrip';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { Wrap } from '../Wrap';
import { LearnerResultSheet } from './LearnerResultSheet';
import { OUTCOME_LOOKS } from './looks';

const facts = ({ learner, bestScore, attempts }: LearnerResult): string =>
  [
    learner.department,
    bestScore !== null && `Best ${bestScore}%`,
    attempts.length > 0 && countOf(attempts.length, 'attempt'),
  ]
    .filter(Boolean)
    .join(' · ');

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
            <SearchField label="Search learners" value={q} onChange={setQ} />
            <Wrap>
              {[undefined, ...OUTCOMES].map(each => (
                <Chip
                  key={each ?? 'all'}
                  label={each ? OUTCOME_LOOKS[each].label : 'All'}
                  selected={each === outcome}
                  onPress={() => setOutcome(each)}
                />
              ))}
            </Wrap>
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
