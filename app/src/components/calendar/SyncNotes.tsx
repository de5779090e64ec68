import type { Instant } from '@learning/core/rules/time';
import { zoneLabel } from '@learning/core/rules/wallClock';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import { remindersAreOff } from '../../device/reminders';
import { useOnline } from '../../hooks/useSession';
import { useDates, useTimeZone } from '../../hooks/useTime';
import { toApiError } from '../../services/apiError';
import type { QueryResult } from '../../types/query';
import { Fact } from '../Fact';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface Props {
  /** When what is shown was fetched. */
  at: Instant | null;
}

/** Warns, above the times, that they may be old. */
export function StaleNotice({
  at,
  query,
}: Props & { query: QueryResult<unknown> }): ReactElement | null {
  const dates = useDates();
  const online = useOnline();
  if (!at || (online && !query.error)) {
    return null;
  }
  const offline = !online || toApiError(query.error).code === 'offline';
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={offline ? 'Showing your saved copy' : 'This could not be refreshed'}
      action={{ label: 'Retry', onPress: query.refetch }}
    >
      Last synced: {dates.dayAndTime(at)}
    </Notice>
  );
}

export function CalendarFootnote({ at }: Props): ReactElement {
  const dates = useDates();
  const zone = useTimeZone();
  const [off, setOff] = useState(false);
  useEffect(() => {
    remindersAreOff().then(setOff, () => setOff(false));
  }, [at]);
  return (
    <View className="gap-1.5 pt-1">
      {off ? (
        <Notice
          icon="bell-off-outline"
          action={{ label: 'Open Settings', onPress: Linking.openSettings }}
        >
          Notifications are off, so reminders appear only in the app.
        </Notice>
      ) : (
        <Fact icon="bell-outline" className="self-center">
          Session reminders arrive 24 h and 15 min before.
        </Fact>
      )}
      <Text variant="small" className="text-center">
        Shown in {zoneLabel(zone)}
        {at && ` · Synced: ${dates.dayAndTime(at)}`}
      </Text>
    </View>
  );
}
