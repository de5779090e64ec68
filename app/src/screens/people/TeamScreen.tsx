import type { TeamMember } from '@learning/core/contract/people';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { jobLine } from '../../components/people/wording';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tabs } from '../../components/Tabs';
import { showToast } from '../../components/Toast';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { useDisownReportMutation, useTeamInfiniteQuery } from '../../services/PeopleService';

const TABS = [
  { value: 'direct', label: 'Direct reports' },
  { value: 'all', label: 'Everyone below me' },
] as const;

export default function TeamScreen(): ReactElement {
  const me = useUser();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<'direct' | 'all'>('direct');
  const [q, setQ] = useState('');
  const [leaving, setLeaving] = useState<TeamMember>();
  const team = useTeamInfiniteQuery({ query: { q, indirect: tab === 'all' } });
  const [disown] = useDisownReportMutation();

  const card = (person: TeamMember): ReactElement => (
    <Card>
      <Row
        leading={<Avatar name={person.name} url={person.avatarUrl} size={44} />}
        title={person.name}
        subtitle={jobLine(person)}
        trailing={!person.registered && <Pill label="Not registered" tone="pending" />}
      />
      <ButtonRow>
        {person.managerId === me.id && (
          <Button
            variant="secondary"
            label="Not my report"
            accessibilityLabel={`Not my report: ${person.name}`}
            onPress={() => setLeaving(person)}
          />
        )}
        <Button
          variant="soft"
          icon="chart-bar"
          label="Progress"
          accessibilityLabel={`Progress of ${person.name}`}
          onPress={() => navigation.push('Reports', { userId: person.id })}
        />
      </ButtonRow>
    </Card>
  );

  return (
    <Screen
      title="Team members"
      scroll={false}
      below={<SearchField label="Search your team" value={q} onChange={setQ} />}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      <PagedList
        query={team}
        renderItem={card}
        empty={
          q ? (
            <EmptyState
              icon="account-search"
              title="Nobody matches"
              hint="Try the start of a first or last name."
            />
          ) : (
            <EmptyState
              icon="account-multiple"
              title="Nobody reports to you yet"
              hint="People appear here when they register with you as their manager."
            />
          )
        }
      />
      {leaving && (
        <ConfirmSheet
          visible
          danger
          title="Not your report?"
          message={`${leaving.name} leaves your team, and is told. The training team takes over their open nominations and sets the right manager.`}
          confirmLabel="Remove"
          onConfirm={async () => {
            await disown({ params: { id: leaving.id } }).unwrap();
            showToast(`${leaving.name} is no longer in your team`);
          }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
