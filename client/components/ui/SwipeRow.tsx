import { TONES } from '@sparedex/domain/look';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Pick<ComponentProps<typeof Touchable>, 'label' | 'accessibilityHint' | 'children'> {
  /** The list reuses a row for other items, and a swipe must not travel with it. */
  id: string;
  onPress: () => void;
  onLongPress?: () => void;
  onDelete: () => void;
  /** Set while the list is choosing rows, which turns swiping off. */
  selected?: boolean;
  /** A control of its own at the row's end. */
  trailing?: ReactNode;
}

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function bin(): ReactNode {
  return (
    <View aria-hidden className="w-20 items-center justify-center">
      <Icon name="trash-can" size={26} color={TONES.error.hue} />
    </View>
  );
}

/** A card in one of the trainer's own lists. Swiping it left asks to delete it. */
export function SwipeRow({
  id,
  onPress,
  onLongPress,
  onDelete,
  selected,
  trailing,
  ...content
}: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the end of a swipe also counts as a press.
  const swiped = useRef(false);

  // A new callback makes Swipeable rebuild its gestures, so a recycled row passes `onDelete` through a ref.
  const latestOnDelete = useRef(onDelete);
  useEffect(() => {
    latestOnDelete.current = onDelete;
  }, [onDelete]);

  useEffect(() => {
    if (swiped.current) swipeable.current?.reset();
    swiped.current = false;
  }, [id]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={selected === undefined}
      renderRightActions={bin}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableWillClose={() => setTimeout(() => (swiped.current = false), 200)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        latestOnDelete.current();
      }}
    >
      <View className={`flex-row rounded-3xl border bg-card ${selected ? 'border-brand' : 'border-edge'}`}>
        <Touchable
          {...content}
          role={selected === undefined ? 'button' : 'checkbox'}
          aria-checked={selected}
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={onDelete}
          onPress={() => swiped.current || onPress()}
          onLongPress={onLongPress && (() => swiped.current || onLongPress())}
          className="flex-1 flex-row py-3 pl-3.5 pr-1"
        />
        {trailing}
      </View>
    </Swipeable>
  );
}
