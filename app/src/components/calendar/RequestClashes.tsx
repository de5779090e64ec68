import type { RequestClash } from '@learning/core/contract/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDates } from '../../hooks/useTime';
import { useRequestClashesQuery } from '../../services/CalendarService';
import { Fact } from '../Fact';
import { Pill } from '../Pill';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { describeCrowd } from './itemLooks';

function ClashRow({ session }: { session: RequestClash }): ReactElement {
  const dates = useDates();
  const { own, teammates } = session;
  const clashes = own.length > 0 || teammates.count > 0;
  return (
    <Row
      title={session.title}
      trailing={
        clashes ? (
          <Pill label="Clash" tone="pending" icon="alert" />
        ) : (
          <Pill label="Clear" tone="success" icon="check" />
        )
      }
      subtitle={
        <View className="gap-1">
          <Text variant="caption">{dates.range(session.startAt, session.endAt)}</Text>
          {own.map(other => (
            <Fact key={other.id} icon="calendar-alert" tone="pending">
              Already has {other.title}: {dates.range(other.startAt, other.endAt)}
            </Fact>
          ))}
          {teammates.count > 0 && (
            <Fact icon="account-group" tone="pending">
              Also in training then: {describeCrowd(teammates, 4)}
            </Fact>
          )}
        </View>
      }
    />
  );
}

/** How a requested course's sessions fit the nominee's and their team's calendars. */
export function RequestClashes({ enrollmentId }: { enrollmentId: string }): ReactElement {
  const query = useRequestClashesQuery({ params: { id: enrollmentId } });
  return (
    <Section title="Calendar clashes">
      <QueryView query={query} skeleton={<Skeleton count={1} height={36} />}>
        {({ items }) => (
          <RowGroup>
            {items.map(session => (
              <ClashRow key={session.id} session={session} />
            ))}
            {items.length === 0 && (
              <Row
                icon="calendar-check"
                tone="success"
                title="No clashes"
                subtitle="This course has no sessions coming up."
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
