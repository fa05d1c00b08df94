import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from './Avatar';
import { CARD } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** What a screen reader says of the whole row. */
  label: string;
  trainerName: string;
  time: string;
  onPress: () => void;
  /** Stand below the name. */
  children: ReactNode;
}

/** A row for something shared with another trainer, and when it last changed. */
export function TrainerRow({ label, trainerName, time, onPress, children }: Props): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} className={`${CARD} flex-row items-center gap-3 p-3 pr-4`}>
      <Avatar name={trainerName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {trainerName}
          </Text>
          <Text variant="caption">{time}</Text>
        </View>
        {children}
      </View>
    </Touchable>
  );
}
