import type { peopleRoutes } from '@learning/core/contract/people';
import type { ResponseOf } from '@learning/core/contract/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsDesk } from '../../hooks/useIsDesk';
import { useAppNavigation } from '../../navigation/screens';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StatusPills } from './StatusPills';
import { jobLine } from './wording';

export type ListedPerson = ResponseOf<typeof peopleRoutes.list>['items'][number];

interface Props {
  person: ListedPerson;
  onSetManager?: () => void;
}

/** A card on a phone, and one line of columns at a desk. */
export function DirectoryRow({ person, onSetManager }: Props): ReactElement {
  const navigation = useAppNavigation();
  const desk = useIsDesk();
  const manager = (
    <Fact
      icon={person.managerName ? 'account-tie' : 'account-question'}
      tone={person.managerName ? undefined : 'pending'}
    >
      {person.managerName ?? 'No manager'}
    </Fact>
  );
  return (
    <Card className="py-3 lg:flex-row lg:items-center">
      <Touchable
        aria-label={`${person.name}, ${person.email}`}
        onPress={() => navigation.navigate('AdminPerson', { id: person.id })}
        className="justify-center gap-2.5 lg:flex-1"
      >
        <View className="flex-row items-center gap-3">
          <Avatar name={person.name} url={person.avatarUrl} />
          <View className="flex-1 gap-0.5">
            <Text variant="strong" numberOfLines={2}>
              {person.name}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {desk ? person.email : jobLine(person) || person.email}
            </Text>
          </View>
          {desk && (
            <>
              <Text className="flex-1" numberOfLines={2}>
                {jobLine(person)}
              </Text>
              {!onSetManager && <View className="w-44">{manager}</View>}
              <StatusPills person={person} className="w-48 justify-end" />
            </>
          )}
          <Icon name="chevron-right" size={22} tone="hint" />
        </View>
        {!desk && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-hairline pt-2.5">
            {manager}
            <StatusPills person={person} />
          </View>
        )}
      </Touchable>
      {onSetManager && (
        <Button
          variant="soft"
          compact
          icon="account-tie"
          label="Set manager"
          accessibilityLabel={`Set manager of ${person.name}`}
          onPress={onSetManager}
        />
      )}
    </Card>
  );
}
