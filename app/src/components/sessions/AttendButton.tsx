import type { Session } from '@learning/core/contract/sessions';
import { attendanceWindow } from '@learning/core/rules/sessions';
import type { Instant } from '@learning/core/rules/time';
import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { OFFLINE } from '../../services/apiError';
import { Button, type ButtonProps } from '../Button';
import { showError } from '../Toast';

interface Props extends Pick<ButtonProps, 'variant' | 'className'> {
  session: Pick<Session, 'id' | 'title' | 'type' | 'startAt' | 'endAt'>;
  now: Instant;
  /** Says which session to a screen reader, where several are listed. */
  named?: boolean;
}

/** Join, or Scan attendance: enabled while the session's window is open. */
export function AttendButton({ session, now, named, ...look }: Props): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const virtual = session.type === 'virtual';
  const label = virtual ? 'Join' : 'Scan attendance';
  return (
    <Button
      {...look}
      label={label}
      accessibilityLabel={named ? `${label}: ${session.title}` : label}
      icon={virtual ? 'video' : 'qrcode-scan'}
      disabled={attendanceWindow(session, now) !== 'open'}
      onPress={() =>
        online
          ? navigation.navigate(virtual ? 'Room' : 'Scanner', { sessionId: session.id })
          : showError(OFFLINE)
      }
    />
  );
}
