import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { setStringAsync } from 'expo-clipboard';
import { useDates } from '../../hooks/useTime';
import {
  useCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} from '../../services/CalendarService';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Fact } from '../Fact';
import { Inset } from '../Inset';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { showToast } from '../Toast';

function NewLink({ url }: { url: string }): ReactElement {
  return (
    <>
      <Inset>
        <Text selectable className="web:break-all">
          {url}
        </Text>
      </Inset>
      <Text variant="caption">
        This link is shown only now. Anyone who has it can see your learning calendar. In Outlook or
        Google Calendar, add a calendar from the web and paste it.
      </Text>
      <ButtonRow>
        <Button
          label="Copy link"
          icon="content-copy"
          onPress={async () => {
            await setStringAsync(url);
            showToast('Link copied');
          }}
        />
        <Button
          label="Subscribe"
          variant="secondary"
          onPress={() => Linking.openURL(url.replace(/^https?/, 'webcal'))}
        />
      </ButtonRow>
    </>
  );
}

/** The person's private iCalendar feed. */
export function FeedCard(): ReactElement {
  const query = useCalendarFeedQuery();
  const [create] = useCreateCalendarFeedMutation();
  const [revoke] = useRevokeCalendarFeedMutation();
  const [url, setUrl] = useState<string>();
  const [asking, setAsking] = useState<'replace' | 'revoke'>();
  const dates = useDates();

  const makeLink = async () => setUrl((await create().unwrap()).url);
  async function turnOff() {
    await revoke().unwrap();
    setUrl(undefined);
    showToast('Calendar feed turned off');
  }

  return (
    <Card
      title="Calendar feed"
      subtitle="Keep your sessions and due dates in Outlook, Google or Apple Calendar."
    >
      {!!url && <NewLink url={url} />}
      <QueryView query={query} skeleton={<Skeleton count={1} height={24} />}>
        {({ createdAt, lastReadAt }) =>
          createdAt ? (
            <>
              <Fact icon="check-circle" tone="success">
                On since {dates.date(createdAt)}.{' '}
                {lastReadAt
                  ? `Last read: ${dates.dayAndTime(lastReadAt)}.`
                  : 'No calendar has read it yet.'}
              </Fact>
              <ButtonRow>
                <Button label="New link" variant="secondary" onPress={() => setAsking('replace')} />
                <Button label="Turn off" variant="softDanger" onPress={() => setAsking('revoke')} />
              </ButtonRow>
            </>
          ) : (
            !url && (
              <Button
                label="Create a private link"
                variant="soft"
                icon="calendar-sync"
                onPress={makeLink}
              />
            )
          )
        }
      </QueryView>
      <ConfirmSheet
        visible={!!asking}
        title={asking === 'replace' ? 'Make a new link?' : 'Turn off the feed?'}
        message="The present link stops working at once, and calendars that use it stop updating."
        confirmLabel={asking === 'replace' ? 'Make new link' : 'Turn off feed'}
        danger={asking === 'revoke'}
        onConfirm={asking === 'replace' ? makeLink : turnOff}
        onClose={() => setAsking(undefined)}
      />
    </Card>
  );
}
