import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { cn } from '../config/classNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
    >
      {tabs.map(tab => {
        const selected = tab.value === value;
        const ink = selected ? 'brand' : 'secondary';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            className={cn(
              'min-h-12 grow flex-row items-center justify-center gap-1.5 border-b-[3px] px-2.5 web:-outline-offset-2',
              tabs.length === 2 && 'min-w-[50%]',
              selected ? 'border-brand' : 'border-transparent',
            )}
          >
            {tab.icon && <Icon name={tab.icon} size={18} tone={ink} />}
            <Text variant="label" tone={ink} className={cn(selected && 'font-bold')}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
