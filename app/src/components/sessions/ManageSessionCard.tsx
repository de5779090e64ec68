import type { Session } from '@learning/core/contract/sessions';
import type { Instant } from '@learning/core/rules/time';
import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../navigation/screens';
import {
  useCancellationPreviewQuery,
  useCancelSessionMutation,
} from '../../services/SessionService';
import { ConfirmSheet } from '../ConfirmSheet';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { TextField } from '../TextField';
import { showToast } from '../Toast';
import { PreviewSummary } from './PreviewSummary';
import { SeriesScopeField } from './SeriesScopeField';

function CancelSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const params = { id: session.id };
  const [following, setFollowing] = useState(false);
  const [reason, setReason] = useState('');
  const preview = useCancellationPreviewQuery({ params, query: { following } });
  const [cancel] = useCancelSessionMutation();
  return (
    <ConfirmSheet
      visible
      danger
      title="Cancel this session?"
      cancelLabel="Keep it"
      confirmLabel={following ? 'Cancel them' : 'Cancel it'}
      onConfirm={async () => {
        await cancel({ params, body: { reason, following } }).unwrap();
        showToast(following ? 'Sessions cancelled' : 'Session cancelled');
      }}
      onClose={onClose}
    >
      {!!session.seriesId && <SeriesScopeField value={following} onChange={setFollowing} />}
      <QueryView query={preview} skeleton={<Skeleton count={1} />}>
        {data => <PreviewSummary preview={data} timeZone={session.timeZone} />}
      </QueryView>
      <TextField
        label="Reason (optional)"
        hint="It is shown to everyone who is told."
        lines={2}
        limit={500}
        value={reason}
        onChange={setReason}
      />
    </ConfirmSheet>
  );
}

/** An admin's ways in from Session Detail. */
export function ManageSessionCard({
  session,
  now,
}: {
  session: Session;
  now: Instant;
}): ReactElement {
  const navigation = useAppNavigation();
  const [cancelling, setCancelling] = useState(false);
  const params = { id: session.id };
  const held = !session.cancelledAt;
  const ahead = held && now <= session.endAt;
  return (
    <Section title="Manage">
      <RowGroup>
        {ahead && session.type === 'in_person' && (
          <Row
            icon="qrcode"
            title="Show attendance code"
            onPress={() => navigation.navigate('AttendanceCode', params)}
          />
        )}
        <Row
          icon="account-multiple-check"
          title="Roster"
          onPress={() => navigation.navigate('Roster', params)}
        />
        {held && (
          <Row
            icon="pencil"
            title="Edit or move"
            onPress={() => navigation.navigate('SessionEditor', params)}
          />
        )}
        {ahead && (
          <Row
            icon="calendar-remove"
            tone="danger"
            title="Cancel session"
            onPress={() => setCancelling(true)}
          />
        )}
      </RowGroup>
      {cancelling && <CancelSheet session={session} onClose={() => setCancelling(false)} />}
    </Section>
  );
}
