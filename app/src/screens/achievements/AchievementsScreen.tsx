import type { ReactElement } from 'react';
import { BadgeList } from '../../components/achievements/BadgeList';
import { Leaderboard } from '../../components/achievements/Leaderboard';
import { PointsHistory } from '../../components/achievements/PointsHistory';
import { RewardCatalog } from '../../components/achievements/RewardCatalog';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';

const TABS = [
  { value: 'badges', label: 'Badges' },
  { value: 'points', label: 'Points' },
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'rewards', label: 'Rewards' },
] as const;

function MyBadges(): ReactElement {
  const dates = useDates();
  return (
    <BadgeList
      rowOf={({ earnedAt }) => ({
        tone: earnedAt ? 'pending' : 'neutral',
        trailing: earnedAt ? (
          <Pill label={`Earned ${dates.date(earnedAt)}`} tone="success" />
        ) : (
          <Pill label="Not yet" tone="neutral" icon="lock" />
        ),
      })}
    />
  );
}

export default function AchievementsScreen(params: { tab?: string }): ReactElement {
  const navigation = useAppNavigation();
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'badges';
  return (
    <Screen
      title="Achievements"
      scroll={false}
      tabs={<Tabs tabs={TABS} value={tab} onChange={next => navigation.setParams({ tab: next })} />}
    >
      {tab === 'badges' && <MyBadges />}
      {tab === 'points' && <PointsHistory />}
      {tab === 'leaderboard' && <Leaderboard />}
      {tab === 'rewards' && <RewardCatalog />}
    </Screen>
  );
}
