import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The centred page that both steps before sign-in share. */
export function Welcome({ title, lead, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-page">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center p-6"
        style={{ marginTop: top, marginBottom: bottom }}
      >
        <View className="w-full max-w-sm gap-3 self-center">
          <View className="mb-3 self-center rounded-full bg-card p-2.5 shadow-md">
            <View className="h-28 w-28 items-center justify-center rounded-full bg-brand">
              <Icon name="school" size={60} tone="white" />
            </View>
          </View>
          <Text variant="display" tone="brand" level={1} className="text-center">
            {title}
          </Text>
          <Text variant="lead" tone="secondary" className="mb-5 text-center">
            {lead}
          </Text>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
