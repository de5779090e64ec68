import { fold, matchesSearch } from '@learning/core/rules/search';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { cn } from '../config/classNames';
import { toOption, type Option, type OptionSource } from '../hooks/useOptions';
import { Button } from './Button';
import { Icon } from './Icon';
import { OptionLabel } from './OptionLabel';
import { PagedList } from './PagedList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A shorter list is quicker to read than to search. */
const SEARCH_FROM = 8;

interface Props<Item> extends OptionSource<Item> {
  title: string;
  chosen: readonly string[];
  /** Gets null for the row called `noneLabel`. */
  onChoose: (option: Option | null) => void;
  onClose: () => void;
  noneLabel?: string;
  multiple?: boolean;
}

/** The list that a picker or a filter chip opens. Mount it to open it. */
export function OptionSheet<Item>({
  title,
  options = [],
  remote,
  creatable,
  chosen,
  onChoose,
  onClose,
  noneLabel,
  multiple,
}: Props<Item>): ReactElement {
  const [search, setSearch] = useState('');
  const given = options.map(toOption);
  const added = creatable
    ? chosen.filter(value => !given.some(option => option.value === value))
    : [];
  const local = [...added.map(toOption), ...given];
  const searchable = !!remote || creatable || local.length >= SEARCH_FROM;
  const isNew =
    creatable && search !== '' && !local.some(option => fold(option.label) === fold(search));

  const close = (): void => {
    remote?.onSearch('');
    onClose();
  };
  const choose = (option: Option | null): void => {
    onChoose(option);
    if (!multiple) close();
  };
  const row = (
    option: Option,
    checked = chosen.includes(option.value),
    onPress = () => choose(option),
  ): ReactElement => (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-xl bg-card px-3 py-2',
        checked && 'bg-brand-tint',
      )}
    >
      <OptionLabel option={option} />
      {multiple ? (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={22}
          tone={checked ? 'brand' : 'hint'}
        />
      ) : (
        checked && <Icon name="check" size={22} tone="brand" />
      )}
    </Touchable>
  );

  const header = (
    <>
      {isNew && (
        <Button
          variant="soft"
          icon="plus"
          label={`Add “${search}”`}
          onPress={() => choose(toOption(search))}
        />
      )}
      {!!noneLabel &&
        search === '' &&
        row(toOption(noneLabel), chosen.length === 0, () => choose(null))}
    </>
  );
  const empty = isNew ? null : (
    <Text tone="secondary" className="py-8 text-center">
      {search
        ? `Nothing matches “${search}”.`
        : creatable
          ? 'Type to add the first one.'
          : 'Nothing to choose from yet.'}
    </Text>
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      scroll={false}
      tall={searchable}
      footer={multiple && <Button label="Done" onPress={close} />}
    >
      {searchable && (
        <View className="px-5 pb-2">
          <SearchField
            label={creatable ? 'Search or add' : 'Search'}
            value={search}
            delay={remote ? undefined : 0}
            onChange={text => {
              setSearch(text);
              remote?.onSearch(text);
            }}
          />
        </View>
      )}
      {remote ? (
        <PagedList
          query={remote.query}
          keyOf={item => remote.toOption(item).value}
          renderItem={item => row(remote.toOption(item))}
          header={header}
          empty={empty}
          className="gap-0.5 px-3 py-1"
        />
      ) : (
        <FlatList
          data={local.filter(option =>
            matchesSearch(`${option.label} ${option.description ?? ''}`, search),
          )}
          keyExtractor={option => option.value}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-0.5 px-3 py-1"
        />
      )}
    </Sheet>
  );
}
