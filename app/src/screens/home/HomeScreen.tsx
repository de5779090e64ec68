import type { Home } from '@learning/core/contract/home';
import type { Bucket } from '@learning/core/rules/enrollment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UpNextRow } from '../../components/calendar/UpNextRow';
import { ContinueCard } from '../../components/home/ContinueCard';
import { Greeting } from '../../components/home/Greeting';
import { ProgressChart } from '../../components/home/ProgressChart';
import { QuickAccess } from '../../components/home/QuickAccess';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatCard } from '../../components/StatCard';
import { Wrap } from '../../components/Wrap';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { useHomeQuery } from '../../services/HomeService';
import { KEEP_CURRENT } from '../../services/ShellService';

function Dashboard({ home }: { home: Home }): ReactElement {
  const navigation = useAppNavigation();
  const { role } = useUser();
  const openCourses = (filter?: Bucket): void =>
    navigation.navigate('MyCourses', filter && { filter });
  return (
    <>
      <Wrap>
        <StatCard
          icon="star-circle"
          value={home.points}
          label="Points"
          onPress={() => navigation.navigate('Achievements')}
        />
        {(role !== 'learner' || home.toApprove > 0) && (
          <StatCard
            icon="clipboard-clock"
            tone="pending"
            value={home.toApprove}
            label="To approve"
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
      </Wrap>
      <View className="gap-3 md:flex-row md:gap-4">
        <View className="gap-3 md:flex-1">
          <Section
            title="My progress"
            action={{
              label: 'My courses',
              accessibilityLabel: 'Open my courses',
              onPress: () => openCourses(),
            }}
          >
            <ProgressChart
              chart={home.chart}
              onOpen={openCourses}
              onBrowse={() => navigation.navigate('Catalog')}
            />
          </Section>
          {home.underWay && (
            <Section title="Continue learning">
              <ContinueCard course={home.underWay} />
            </Section>
          )}
        </View>
        <Section
          title="Up next"
          className="md:flex-1"
          action={{
            label: 'Calendar',
            accessibilityLabel: 'Open calendar',
            onPress: () => navigation.navigate('Calendar'),
          }}
        >
          <RowGroup>
            {home.upNext.length > 0 ? (
              home.upNext.map(item => <UpNextRow key={item.id} item={item} />)
            ) : (
              <Row
                icon="calendar-blank"
                title="Nothing coming up"
                subtitle="Sessions you book and due dates appear here."
              />
            )}
          </RowGroup>
        </Section>
      </View>
    </>
  );
}

export default function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useHomeQuery(undefined, KEEP_CURRENT);
  const unread = query.currentData?.unread ?? 0;
  return (
    <Screen
      title="Home"
      wide
      onRefresh={query.refetch}
      action={
        <IconButton
          icon="bell-outline"
          label={`Notifications, ${unread} unread`}
          badge={unread}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
    >
      <Greeting />
      <QueryView query={query}>{home => <Dashboard home={home} />}</QueryView>
      <Section title="Quick access">
        <QuickAccess />
      </Section>
    </Screen>
  );
}
