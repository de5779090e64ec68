import {
  type AttendanceMethod,
  attendanceRoutes,
  manualAttendanceInput,
  type RosterEntry,
  type RosterGroup,
} from '@learning/core/contract/attendance';
import { checkInWindow } from '@learning/core/rules/sessions';
import { SECOND } from '@learning/core/rules/time';
import { type ReactElement, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { dotted } from '../../components/calendar/itemLooks';
import { Card } from '../../components/Card';
import { CountStrip } from '../../components/CountStrip';
import { EmptyState } from '../../components/EmptyState';
import { FormPicker, FormTextField } from '../../components/FormFields';
import { FormSheet } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Pill, type PillProps } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tabs } from '../../components/Tabs';
import { showToast } from '../../components/Toast';
import { saveFile } from '../../device/files';
import { useApiForm } from '../../hooks/useApiForm';
import { type NamedPerson, usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useDates, useNow } from '../../hooks/useTime';
import { routeUrl } from '../../services/client';
import {
  useHeadcountQuery,
  useMarkAttendanceMutation,
  useRosterInfiniteQuery,
  useSessionQuery,
} from '../../services/SessionService';

const TABS = [
  { value: 'all', label: 'All' },
  { value: 'booked', label: 'Booked' },
  { value: 'waiting', label: 'Waiting' },
  { value: 'attended', label: 'Attended' },
] as const;

const METHODS: Record<AttendanceMethod, string> = {
  qr: 'Scanned',
  video_join: 'Joined',
  manual: 'Marked',
};

function pillOf({ overCapacity, attendedAt, position }: RosterEntry): PillProps {
  if (overCapacity) {
    return { label: 'Over capacity', tone: 'danger' };
  }
  if (attendedAt) {
    return { label: 'Attended', tone: 'success', icon: 'check' };
  }
  return position ? { label: `Waiting: ${position}`, tone: 'pending' } : { label: 'Booked' };
}

function EntryCard({ entry, onMark }: { entry: RosterEntry; onMark?: () => void }): ReactElement {
  const dates = useDates();
  const { name, method, attendedAt, markedBy } = entry;
  const arrival =
    method &&
    attendedAt &&
    `${METHODS[method]}${markedBy ? ` by ${markedBy}` : ''}: ${dates.dayAndTime(attendedAt)}`;
  return (
    <Card className="py-3">
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={dotted(arrival ?? entry.department, entry.reason)}
        trailing={<Pill {...pillOf(entry)} />}
        actions={
          onMark &&
          !attendedAt && (
            <IconButton
              icon="account-check"
              label={`Mark ${name} present`}
              onPress={onMark}
              className="ml-1"
            />
          )
        }
      />
    </Card>
  );
}

function MarkSheet({
  id,
  person,
  onClose,
}: {
  id: string;
  person?: NamedPerson;
  onClose: () => void;
}): ReactElement {
  const [mark] = useMarkAttendanceMutation();
  const form = useApiForm(manualAttendanceInput, {
    defaultValues: { userId: person?.id, reason: '' },
    async onSubmit(body) {
      await mark({ params: { id }, body }).unwrap();
      onClose();
      showToast('Attendance recorded');
    },
  });
  return (
    <FormSheet form={form} title="Mark by hand" submitLabel="Mark present" onClose={onClose}>
      <FormPicker
        control={form.control}
        name="userId"
        label="Person"
        {...usePeopleOptions({ known: [person] })}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Their phone was flat"
        lines={2}
      />
    </FormSheet>
  );
}

export default function RosterScreen({ id }: { id: string }): ReactElement {
  const params = { id };
  const [tab, setTab] = useState<RosterGroup | 'all'>('all');
  const [q, setQ] = useState('');
  const [marking, setMarking] = useState<{ person?: NamedPerson } | null>(null);
  const now = useNow(10 * SECOND);
  const { currentData: session } = useSessionQuery({ params });
  const { currentData: heads } = useHeadcountQuery({ params });
  const query = useRosterInfiniteQuery({
    params,
    query: { q, group: tab === 'all' ? undefined : tab },
  });
  const markable = !!session && !session.cancelledAt && checkInWindow(session, now) !== 'early';
  const exportCsv = () =>
    saveFile({
      url: routeUrl(attendanceRoutes.exportRoster, { params }),
      name: `Roster ${session?.title ?? id}.csv`,
      type: 'text/csv',
    });

  return (
    <Screen
      title="Roster"
      subtitle={session?.title}
      scroll={false}
      action={<IconButton icon="download" label="Export as CSV" onPress={exportCsv} />}
      below={<SearchField label="Search people" value={q} onChange={setQ} />}
      tabs={<Tabs tabs={TABS} value={tab} onChange={setTab} />}
      footer={
        markable && (
          <Button
            label="Mark someone by hand"
            variant="secondary"
            icon="account-check"
            onPress={() => setMarking({})}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          heads && (
            <CountStrip
              counts={[
                { label: 'Booked', value: heads.booked, tone: 'brand' },
                { label: 'Waiting', value: heads.waiting, tone: 'pending' },
                { label: 'Attended', value: heads.attended, tone: 'success' },
              ]}
            />
          )
        }
        renderItem={entry => (
          <EntryCard
            entry={entry}
            onMark={markable ? () => setMarking({ person: entry }) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="account-multiple"
            title={q ? 'Nobody matches' : 'Nobody here yet'}
            hint={
              q
                ? 'Try another name, or another tab.'
                : 'People appear when they book, join the waitlist or check in.'
            }
          />
        }
      />
      {marking && <MarkSheet id={id} person={marking.person} onClose={() => setMarking(null)} />}
    </Screen>
  );
}
