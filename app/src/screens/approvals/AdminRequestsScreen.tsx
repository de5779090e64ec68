import type { OpenRequest, Overview } from '@learning/core/contract/approvals';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CourseFilter } from '../../components/approvals/CourseFilter';
import { ExportLogSheet, PeriodsSheet } from '../../components/approvals/OversightSheets';
import { ReassignSheet } from '../../components/approvals/ReassignSheet';
import { RequestCard } from '../../components/approvals/RequestCard';
import { counted, holderName } from '../../components/approvals/wording';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CountStrip } from '../../components/CountStrip';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Wrap } from '../../components/Wrap';
import type { Option } from '../../hooks/useOptions';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import {
  useOpenRequestsInfiniteQuery,
  useRequestOverviewQuery,
} from '../../services/ApprovalService';
import { formatDuration } from '../../services/dates';

const MINUTES_A_DAY = 24 * 60;

function typicalTime(minutes: number): string {
  if (minutes >= 2 * MINUTES_A_DAY) return counted(Math.round(minutes / MINUTES_A_DAY), 'day');
  return formatDuration(minutes < 60 ? minutes : Math.round(minutes / 60) * 60);
}

function Figures({ overview }: { overview?: Overview }): ReactElement {
  const minutes = overview?.typicalMinutes ?? null;
  return (
    <CountStrip
      counts={[
        { label: 'Open', value: overview?.open ?? '–', tone: 'pending' },
        { label: 'Overdue', value: overview?.escalated ?? '–', tone: 'danger' },
        {
          label: 'Typical decision',
          value: minutes === null ? '–' : typicalTime(minutes),
          tone: 'info',
        },
      ]}
    />
  );
}

function OpenCard({
  request,
  onReassign,
}: {
  request: OpenRequest;
  onReassign: () => void;
}): ReactElement {
  const { holder, heldSince, learner } = request;
  const dates = useDates();
  return (
    <RequestCard request={request}>
      <Row
        title={holderName(holder)}
        subtitle={`Received ${dates.relativeDay(heldSince).toLowerCase()}`}
        actions={
          <View>
            <Button
              compact
              variant="soft"
              label="Reassign"
              accessibilityLabel={`Reassign ${learner.name}’s request`}
              onPress={onReassign}
            />
          </View>
        }
      />
      {!!holder.note && (
        <Notice tone={holder.canBeDecided ? 'info' : 'warning'}>{holder.note}</Notice>
      )}
    </RequestCard>
  );
}

export default function AdminRequestsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const [q, setQ] = useState('');
  const [course, setCourse] = useState<Option | null>(null);
  const [holder, setHolder] = useState<string | null>(null);
  const [sheet, setSheet] = useState<'periods' | 'export'>();
  const [reassigning, setReassigning] = useState<OpenRequest>();
  const { data: overview } = useRequestOverviewQuery();
  const requests = useOpenRequestsInfiniteQuery({
    query: { q, courseId: course?.value, holder: holder ?? undefined },
  });
  const holders = overview?.holders.map(({ approver, count, oldestSince }) => ({
    value: approver?.id ?? 'admins',
    label: approver?.name ?? 'The admins',
    description: `${counted(count, 'request')}, the oldest since ${dates.date(oldestSince)}`,
  }));
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Screen
      title="Open requests"
      subtitle="Oldest first"
      scroll={false}
      action={
        <IconButton
          icon="download"
          label="Export the decision log"
          onPress={() => setSheet('export')}
        />
      }
      below={<SearchField label="Search people and courses" value={q} onChange={setQ} />}
    >
      <PagedList
        query={requests}
        header={
          <>
            <Figures overview={overview} />
            <Wrap className="-my-1.5 gap-y-0">
              <FilterChip label="Holder" options={holders} value={holder} onChange={setHolder} />
              <CourseFilter among="open" value={course} onChange={setCourse} />
              <Chip
                icon="bell-ring"
                label="Reminders"
                disabled={!overview}
                onPress={() => setSheet('periods')}
              />
              <Chip
                icon="account-switch"
                label="Delegations"
                onPress={() => navigation.navigate('Delegations')}
              />
            </Wrap>
          </>
        }
        renderItem={request => (
          <OpenCard request={request} onReassign={() => setReassigning(request)} />
        )}
        empty={
          q || course || holder ? (
            <EmptyState
              icon="magnify"
              title="No matching requests"
              hint="Try another search or filter."
            />
          ) : (
            <EmptyState
              icon="clipboard-check"
              title="No open requests"
              hint="Every nomination has been decided."
            />
          )
        }
      />
      {sheet === 'periods' && overview && <PeriodsSheet periods={overview} onClose={closeSheet} />}
      {sheet === 'export' && <ExportLogSheet onClose={closeSheet} />}
      {reassigning && (
        <ReassignSheet request={reassigning} onClose={() => setReassigning(undefined)} />
      )}
    </Screen>
  );
}
