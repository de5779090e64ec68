import type { Request } from '@learning/core/contract/requestViews';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Inset } from '../Inset';
import { Pill, type PillProps } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StepTrail } from './StepTrail';
import { courseFacts, OVERDUE_PILL, REQUEST_PILLS } from './wording';

interface Props {
  request: Request;
  mine?: boolean;
  /** In place of the request's own status. */
  pill?: PillProps;
  children?: ReactNode;
}

const unbroken = (words: string): string => words.replaceAll(' ', '\u00a0');

export function RequestCard({ request, mine, pill, children }: Props): ReactElement {
  const { id, learner, course, note, nominatedAt, status, escalated } = request;
  const navigation = useAppNavigation();
  const dates = useDates();
  return (
    <Card className="gap-2.5 p-3.5">
      <Touchable
        aria-label={`Open ${learner.name}’s nomination for ${course.title}`}
        onPress={() => navigation.navigate('ApprovalDetail', { id })}
        className="gap-3"
      >
        <View className="flex-row items-center gap-2">
          <Avatar name={learner.name} />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {learner.name}
            </Text>
            <Text variant="caption">
              {learner.jobRole} · {unbroken(`Nominated ${dates.date(nominatedAt)}`)}
            </Text>
          </View>
          <Pill {...(pill ?? (escalated ? OVERDUE_PILL : REQUEST_PILLS[status]))} />
        </View>
        <Inset className="gap-1">
          <Text variant="strong">{course.title}</Text>
          {!!courseFacts(course) && <Text variant="caption">{courseFacts(course)}</Text>}
          <StepTrail request={request} mine={mine} />
        </Inset>
        {!!note && status === 'pending_approval' && <Fact icon="message-text">{note}</Fact>}
      </Touchable>
      {children}
    </Card>
  );
}
