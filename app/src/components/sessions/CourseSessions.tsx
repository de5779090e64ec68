import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useNow } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { toApiError } from '../../services/apiError';
import { itemsOf } from '../../services/endpoints';
import { useSessionsInfiniteQuery } from '../../services/SessionService';
import { Button } from '../Button';
import { Card } from '../Card';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { SessionRow } from './SessionRow';

const PAGE = 5;

/** A course's coming sessions, for Course Detail. */
export function CourseSessions({ courseId }: { courseId: string }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useUser().role === 'admin';
  const now = useNow();
  const query = useSessionsInfiniteQuery({ query: { courseId, limit: PAGE } });
  const sessions = itemsOf(query.currentData);
  const schedule = {
    label: 'Add session',
    onPress: () => navigation.navigate('SessionEditor', { courseId }),
  };

  function body(): ReactElement {
    if (sessions.length > 0) {
      return (
        <RowGroup>
          {sessions.map(session => (
            <SessionRow key={session.id} session={session} now={now} />
          ))}
        </RowGroup>
      );
    }
    if (!query.currentData && !query.error) {
      return <Skeleton count={1} height={36} />;
    }
    return (
      <Card>
        <Text variant="caption">
          {query.currentData
            ? 'No sessions are scheduled for this course.'
            : `Sessions could not be loaded. ${toApiError(query.error).message}`}
        </Text>
      </Card>
    );
  }

  return (
    <Section title="Sessions" action={isAdmin ? schedule : undefined}>
      {body()}
      {query.hasNextPage && (
        <Button variant="link" label="Show later sessions" onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
