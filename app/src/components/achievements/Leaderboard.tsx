import type { LeaderboardQuery, Standing } from '@learning/core/contract/recognition';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../config/classNames';
import { useUser } from '../../hooks/useSession';
import { useLeaderboardInfiniteQuery } from '../../services/RecognitionService';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Row } from '../Row';
import { StatCard } from '../StatCard';
import { Text } from '../Text';
import { Wrap } from '../Wrap';

const SCOPES = [
  ['company', 'All company'],
  ['department', 'My department'],
] as const;
const WINDOWS = [
  ['weekly', 'This week'],
  ['all', 'All time'],
] as const;

const keyOf = (standing: Standing): string => standing.userId;

function StandingCard({ standing }: { standing: Standing }): ReactElement {
  const { userId, name, department, points, rank } = standing;
  const mine = userId === useUser().id;
  return (
    <Card
      className={cn('border border-transparent px-3 py-2.5', mine && 'border-brand bg-brand-tint')}
    >
      <Row
        leading={
          <View className="flex-row items-center gap-2">
            <Text variant="section" className="min-w-6 text-center">
              {rank}
            </Text>
            <Avatar name={name} tone={rank <= 3 ? 'pending' : 'brand'} />
          </View>
        }
        title={mine ? `${name} (you)` : name}
        subtitle={department}
        trailing={<Text variant="heading">{points.toLocaleString('en')}</Text>}
      />
    </Card>
  );
}

export function Leaderboard(): ReactElement {
  const [board, setBoard] = useState<Pick<LeaderboardQuery, 'scope' | 'window'>>({
    scope: 'company',
    window: 'weekly',
  });
  const query = useLeaderboardInfiniteQuery({ query: board });
  const me = query.currentData?.pages[0]?.me;
  return (
    <PagedList
      query={query}
      keyOf={keyOf}
      header={
        <>
          <Wrap className="gap-x-5 gap-y-0">
            <Wrap>
              {SCOPES.map(([scope, label]) => (
                <Chip
                  key={scope}
                  label={label}
                  selected={board.scope === scope}
                  onPress={() => setBoard({ ...board, scope })}
                />
              ))}
            </Wrap>
            <Wrap>
              {WINDOWS.map(([window, label]) => (
                <Chip
                  key={window}
                  label={label}
                  selected={board.window === window}
                  onPress={() => setBoard({ ...board, window })}
                />
              ))}
            </Wrap>
          </Wrap>
          <Wrap>
            <StatCard icon="podium" value={me?.rank.toLocaleString('en') ?? '–'} label="My rank" />
            <StatCard
              icon="star-circle"
              tone="pending"
              value={me?.points.toLocaleString('en') ?? '–'}
              label="Points earned"
            />
          </Wrap>
        </>
      }
      empty={
        <EmptyState
          icon="podium"
          title="Nobody has points yet"
          hint="Finish a module to take first place."
        />
      }
      renderItem={standing => <StandingCard standing={standing} />}
    />
  );
}
