import type { ReactElement } from 'react';
import { RequestSummary } from '../../components/approvals/RequestSummary';
import { WithdrawButton } from '../../components/approvals/WithdrawButton';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { useEnrollmentQuery } from '../../services/EnrollmentService';
import { visibleData } from '../../types/query';

export default function EnrollmentDetailScreen({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const query = useEnrollmentQuery({ params: { id } });
  const loaded = visibleData(query);
  const own = !loaded || loaded.userId === user.id;
  return (
    <Screen
      title={own ? 'My nomination' : 'Nomination'}
      onRefresh={query.refetch}
      footer={
        own &&
        loaded?.status === 'active' && (
          <Button
            label={loaded.progressPct > 0 ? 'Continue the course' : 'Start the course'}
            icon="play"
            onPress={() => navigation.navigate('Player', { courseId: loaded.courseId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {enrollment => (
          <>
            <RequestSummary enrollment={enrollment} />
            {enrollment.mayWithdraw && <WithdrawButton enrollment={enrollment} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
