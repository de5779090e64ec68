import { enrollmentRoutes, MAX_NOTE, type Candidate } from '@learning/core/contract/enrollments';
import type { Outcome } from '@learning/core/contract/requestViews';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/approvals/FormSheet';
import { OutcomeSheet } from '../../components/approvals/OutcomeSheet';
import { counted } from '../../components/approvals/wording';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { FormInstantField, FormTextField } from '../../components/FormFields';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useApiForm } from '../../hooks/useApiForm';
import { useSelection } from '../../hooks/useSelection';
import {
  useCandidatesInfiniteQuery,
  useNominateTeamMutation,
  useNominationQuery,
} from '../../services/EnrollmentService';

const termsInput = enrollmentRoutes.nominateTeam.body.omit({ userIds: true });

export default function NominateTeamScreen({ courseId }: { courseId: string }): ReactElement {
  const params = { id: courseId };
  const [q, setQ] = useState('');
  const [confirming, setConfirming] = useState(false);
  const [outcomes, setOutcomes] = useState<Outcome[]>();
  const selection = useSelection<Candidate>();
  const { currentData: course } = useNominationQuery({ params });
  const candidates = useCandidatesInfiniteQuery({ params, query: { q } });
  const [nominateTeam] = useNominateTeamMutation();
  const form = useApiForm(termsInput, {
    defaultValues: { note: '', dueAt: null },
    onSubmit: async terms => {
      const userIds = selection.items.map(({ id }) => id);
      setOutcomes((await nominateTeam({ params, body: { ...terms, userIds } }).unwrap()).items);
      setConfirming(false);
    },
  });
  const chosen = selection.items.length;
  const nominateChosen = `Nominate ${counted(chosen, 'person', 'people')}`;

  return (
    <Screen
      title="Nominate my team"
      subtitle={course?.title}
      scroll={false}
      below={<SearchField label="Search my team" value={q} onChange={setQ} />}
      footer={
        <Button
          label={chosen > 0 ? nominateChosen : 'Choose who to nominate'}
          disabled={chosen === 0}
          onPress={() => setConfirming(true)}
        />
      }
    >
      <PagedList
        query={candidates}
        renderItem={person => (
          <Choice
            kind="checkbox"
            label={person.name}
            description={person.obstacle ?? `${person.jobRole} · ${person.department}`}
            disabled={!!person.obstacle && !selection.has(person)}
            checked={selection.has(person)}
            onPress={() => selection.toggle(person)}
          />
        )}
        empty={
          <EmptyState
            icon="account-multiple"
            title={q ? 'Nobody matches' : 'Nobody reports to you'}
            hint={q ? 'Try another name.' : 'People appear here once you are their manager.'}
          />
        }
      />
      {confirming && (
        <FormSheet
          title={nominateChosen}
          form={form}
          submitLabel="Nominate"
          onClose={() => setConfirming(false)}
        >
          <FormInstantField
            control={form.control}
            name="dueAt"
            label="Due"
            hint="Optional"
            clearable
          />
          <FormTextField
            control={form.control}
            name="note"
            label="Note (optional)"
            lines={2}
            limit={MAX_NOTE}
          />
          <Notice>
            {course?.steps.length
              ? 'Where the first approval step is yours, this approves it. Each person is notified.'
              : 'They are enrolled at once, and notified.'}
          </Notice>
        </FormSheet>
      )}
      {outcomes && (
        <OutcomeSheet
          done="nominated"
          outcomes={outcomes}
          nameOf={id => selection.items.find(person => person.id === id)?.name ?? ''}
          onClose={() => {
            setOutcomes(undefined);
            selection.replace([]);
            form.reset();
          }}
        />
      )}
    </Screen>
  );
}
