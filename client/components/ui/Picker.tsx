import { TONES } from '@sparedex/domain/look';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { List } from './List';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { tint } from './tint';
import { Touchable } from './Touchable';

export interface Choice {
  title: string;
  caption: string;
  picture: ReactNode;
}

interface Props<Item> {
  searchLabel: string;
  placeholder: string;
  /** The items for a text, best first. */
  find: (text: string) => readonly Item[];
  describe: (item: Item) => Choice;
  selectedId?: number | null;
  onPick: (item: Item) => void;
  empty: ReactElement;
  /** Stands in for `empty` until something is typed. */
  prompt?: ReactElement;
  footer?: ReactNode;
}

function ChoiceRow({
  title,
  caption,
  picture,
  selected,
  onPress,
}: Choice & { selected: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable
      label={`${title}, ${caption}`}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl border border-raised bg-field px-3 py-2.5"
      style={selected && tint(TONES.brand.hue)}
    >
      {picture}
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      {selected && <Icon name="check" color={TONES.brand.hue} />}
    </Touchable>
  );
}

/** The content of a tall sheet that chooses one of many. It ranks as you type, and Enter takes the first. */
export function Picker<Item extends { id: number }>(props: Props<Item>): ReactNode {
  const {
    searchLabel,
    placeholder,
    find,
    describe,
    selectedId,
    onPick,
    empty,
    prompt = empty,
    footer,
  } = props;
  const [text, setText] = useState('');
  const settledText = useDeferredValue(text);
  const items = find(settledText);

  function pickFirst(): void {
    const [first] = find(text);
    if (first && text.trim() !== '') onPick(first);
  }

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          autoFocus
          label={searchLabel}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          onSubmitEditing={pickFirst}
        />
      </View>
      <List
        items={items}
        keyOf={({ id }) => String(id)}
        renderItem={(item) => (
          <ChoiceRow {...describe(item)} selected={item.id === selectedId} onPress={() => onPick(item)} />
        )}
        resetKey={settledText}
        empty={settledText.trim() === '' ? prompt : empty}
        footer={footer}
      />
    </>
  );
}
