import type { Waiting } from '@learning/core/contract/approvals';
import { MAX_AT_ONCE } from '@learning/core/contract/enrollments';
import { useState, type ReactElement } from 'react';
import { DecidedCard, WaitingCard } from '../../components/approvals/ApprovalCards';
import { CourseFilter } from '../../components/approvals/CourseFilter';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { DecisionSheet, type Deciding } from '../../components/approvals/DecisionSheet';
import { Chip } from '../../components/Chip';
import { CountStrip } from '../../components/CountStrip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Tabs } from '../../components/Tabs';
import { Wrap } from '../../components/Wrap';
import type { Option } from '../../hooks/useOptions';
import { useSelection } from '../../hooks/useSelection';
import { useAppNavigation } from '../../navigation/screens';
import {
  useApprovalSummaryQuery,
  useDecidedRequestsInfiniteQuery,
  useWaitingRequestsInfiniteQuery,
} from '../../services/ApprovalService';
import { itemsOf } from '../../services/endpoints';

const TABS = [
  { value: 'waiting', label: 'Waiting for me' },
  { value: 'decided', label: 'Decided' },
] as const;

function Counts(): ReactElement {
  const { data } = useApprovalSummaryQuery();
  return (
    <CountStrip
      counts={[
        { label: 'Pending', value: data?.pending ?? '–', tone: 'pending' },
        { label: 'Approved', value: data?.approved ?? '–', tone: 'success' },
        { label: 'Rejected', value: data?.rejected ?? '–', tone: 'danger' },
      ]}
    />
  );
}

export default function ApprovalsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<'waiting' | 'decided'>('waiting');
  /** Null while the search field is hidden. */
  const [search, setSearch] = useState<string | null>(null);
  const [course, setCourse] = useState<Option | null>(null);
  const [newestFirst, setNewestFirst] = useState(false);
  const [selecting, setSelecting] = useState(false);
  const [deciding, setDeciding] = useState<Deciding>();
  const selection = useSelection<Waiting>();

  const query = { q: search || undefined, courseId: course?.value };
  const waiting = useWaitingRequestsInfiniteQuery({ query });
  const decided = useDecidedRequestsInfiniteQuery(
    { query: { ...query, newestFirst } },
    { skip: tab !== 'decided' },
  );
  const shown = itemsOf(waiting.currentData);
  const select = (on: boolean): void => {
    setSelecting(on);
    selection.replace([]);
  };

  const header = (
    <>
      <Counts />
      {search !== null && (
        <SearchField label="Search people and courses" value={search} onChange={setSearch} />
      )}
      <Wrap className="-my-1.5">
        <CourseFilter among={tab} value={course} onChange={setCourse} />
        {tab === 'decided' && (
          <Chip
            icon="swap-vertical"
            label={newestFirst ? 'Newest first' : 'Oldest first'}
            onPress={() => setNewestFirst(!newestFirst)}
          />
        )}
        {tab === 'waiting' && (selecting || shown.length > 1) && (
          <Chip
            icon="checkbox-multiple-marked"
            label="Select"
            selected={selecting}
            onPress={() => select(!selecting)}
          />
        )}
        {tab === 'waiting' && (
          <Chip
            icon="account-switch"
            label="Delegate"
            onPress={() => navigation.navigate('Delegations')}
          />
        )}
      </Wrap>
    </>
  );
  const noMatch = (query.q || query.courseId) && (
    <EmptyState icon="magnify" title="No matching requests" hint="Try another name or course." />
  );
  const footer = selecting && tab === 'waiting' && (
    <>
      <Section
        title={`${selection.items.length} selected`}
        action={{
          label: waiting.hasNextPage ? 'Select all shown' : 'Select all',
          onPress: () => selection.replace(shown.slice(0, MAX_AT_ONCE)),
        }}
      />
      <DecisionButtons
        subject="selected"
        disabled={selection.items.length === 0}
        onChoose={decision => setDeciding({ decision, requests: selection.items })}
      />
    </>
  );

  return (
    <Screen
      title="Approvals"
      subtitle="Your team’s nominations"
      scroll={false}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
      footer={footer}
      action={
        <IconButton
          icon={search === null ? 'magnify' : 'magnify-close'}
          label={search === null ? 'Search' : 'Stop searching'}
          variant="soft"
          onPress={() => setSearch(search === null ? '' : null)}
        />
      }
    >
      {tab === 'waiting' ? (
        <PagedList
          key="waiting"
          query={waiting}
          header={header}
          endNote={noMatch ? undefined : 'That’s everything waiting for you.'}
          renderItem={request => (
            <WaitingCard
              request={request}
              selection={selecting ? selection : undefined}
              onDecide={setDeciding}
            />
          )}
          empty={
            noMatch || (
              <EmptyState
                icon="clipboard-check"
                title="Nothing is waiting for you"
                hint="You’ll be notified when a nomination needs your decision."
              />
            )
          }
        />
      ) : (
        <PagedList
          key="decided"
          query={decided}
          header={header}
          keyOf={request => request.decision.id}
          renderItem={request => <DecidedCard request={request} />}
          empty={
            noMatch || (
              <EmptyState
                icon="history"
                title="No decisions yet"
                hint="What you approve or reject is listed here."
              />
            )
          }
        />
      )}
      {deciding && (
        <DecisionSheet
          {...deciding}
          onDecided={() => select(false)}
          onClose={() => setDeciding(undefined)}
        />
      )}
    </Screen>
  );
}
