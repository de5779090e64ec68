import type { Account } from '@learning/core/contract/people';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { StatusPills } from './StatusPills';

export function PersonHeading({ account }: { account: Account }): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={account.name} url={account.avatarUrl} size={72} />
      <View className="flex-1 gap-1">
        <Text variant="headline" level={2}>
          {account.name}
        </Text>
        <Text variant="caption">{account.email}</Text>
        <StatusPills person={account} />
      </View>
    </View>
  );
}
