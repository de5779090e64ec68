import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { VideoStatusCard } from '../../components/video/VideoStatusCard';
import type { Tone } from '../../config/theme';
import { approvalScreens } from '../../navigation/routes/approvals';
import { assessmentScreens } from '../../navigation/routes/assessments';
import { communityScreens } from '../../navigation/routes/community';
import { courseScreens } from '../../navigation/routes/courses';
import { peopleScreens } from '../../navigation/routes/people';
import { sessionScreens } from '../../navigation/routes/sessions';
import type { ScreenEntry } from '../../navigation/screen';
import { useAppNavigation } from '../../navigation/screens';
import { FirstSteps } from './FirstSteps';

interface Area {
  title: string;
  tone: Tone;
  screens: Record<string, Pick<ScreenEntry, 'title' | 'console'>>;
}

const AREAS: Area[] = [
  {
    title: 'Learning',
    tone: 'brand',
    screens: { ...courseScreens, ...sessionScreens, ...approvalScreens, ...assessmentScreens },
  },
  { title: 'Company', tone: 'info', screens: peopleScreens },
  { title: 'Community and recognition', tone: 'accent', screens: communityScreens },
];

export default function AdminConsoleScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Admin console">
      <FirstSteps />
      {AREAS.map(({ title, tone, screens }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {Object.entries(screens).flatMap(([name, entry]) =>
              entry.console ? (
                <Row
                  key={name}
                  icon={entry.console.icon}
                  tone={tone}
                  title={entry.title}
                  subtitle={entry.console.hint}
                  onPress={() => navigation.dispatch(CommonActions.navigate(name))}
                />
              ) : (
                []
              ),
            )}
          </RowGroup>
        </Section>
      ))}
      <VideoStatusCard />
    </Screen>
  );
}
