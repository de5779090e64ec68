import { SLOT_MS } from '@learning/core/rules/attendanceCode';
import { CHECK_IN_OPENS, checkInWindow } from '@learning/core/rules/sessions';
import { msBetween, SECOND, shift } from '@learning/core/rules/time';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted } from '../../components/calendar/itemLooks';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { QrCode } from '../../components/sessions/QrCode';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useDates, useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import {
  useAttendanceCodeQuery,
  useHeadcountQuery,
  useSessionQuery,
} from '../../services/SessionService';

const POLL_MS = 2 * SECOND;
/** The room that the title and the count take above and below the code. */
const TEXT_HEIGHT = 250;
const MIN_CODE_SIZE = 220;

function RotatingCode({ id, size }: { id: string; size: number }): ReactElement {
  const query = useAttendanceCodeQuery({ params: { id } }, { pollingInterval: POLL_MS });
  const now = useNow(SECOND);
  const code = query.currentData;
  const left = code ? msBetween(now, code.rotatesAt) : 0;
  // A code stays good for one more slot, which rides out a short loss of connection.
  if (!code || left < -SLOT_MS / 2) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton count={1} height={size} />
    );
  }
  return (
    <>
      <View accessible role="img" aria-label="Attendance code">
        <QrCode payload={code.payload} size={size} />
      </View>
      <ProgressBar
        label="Time until the next code"
        percent={Math.min(100, Math.max(0, (100 * left) / SLOT_MS))}
        height={4}
      />
    </>
  );
}

function LiveCode({ id }: { id: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const dates = useDates();
  const now = useNow(SECOND);
  const { currentData: session } = useSessionQuery({ params: { id } });
  const { currentData: heads } = useHeadcountQuery(
    { params: { id } },
    { pollingInterval: POLL_MS },
  );
  const size = Math.max(MIN_CODE_SIZE, Math.min(width - 32, height - TEXT_HEIGHT));
  const window = session && checkInWindow(session, now);
  return (
    <>
      <Text variant="figure" tone="brand" level={1} numberOfLines={2} className="px-12 text-center">
        {session?.title ?? 'Attendance code'}
      </Text>
      <Text variant="lead" tone="body" className="text-center">
        Open this session in the app and choose Scan attendance.
      </Text>
      {session && window !== 'open' && (
        <Notice tone="warning" className="w-full max-w-dialog">
          {window === 'early'
            ? `Check-in opens: ${dates.dayAndTime(shift(session.startAt, -CHECK_IN_OPENS))}`
            : 'This session has ended.'}
        </Notice>
      )}
      <View style={{ width: size }}>
        <RotatingCode id={id} size={size} />
      </View>
      {heads && (
        <View aria-live="polite" className="items-center pt-2">
          <Text variant="display">{heads.attended} checked in</Text>
          <Text variant="caption">
            {dotted(
              session && `Capacity ${session.capacity}`,
              heads.booked > 0 && `${heads.booked} booked`,
              heads.overCapacity > 0 && `${heads.overCapacity} over capacity`,
            )}
          </Text>
        </View>
      )}
    </>
  );
}

/** Meant for a projector, so it covers the side menu too. */
export default function AttendanceCodeScreen({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={useIsFocused()}
      aria-label="Attendance code"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={navigation.goBack}
    >
      <View className="flex-1 bg-card" style={{ paddingTop: top, paddingBottom: bottom }}>
        <ScrollView
          tabIndex={0}
          contentContainerClassName="grow items-center justify-center gap-2 p-4"
          className="web:outline-none"
        >
          <LiveCode id={id} />
        </ScrollView>
        <View className="absolute right-4 mt-4" style={{ top }}>
          <IconButton
            icon="close"
            label="Close"
            variant="round"
            tone="heading"
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </Modal>
  );
}
