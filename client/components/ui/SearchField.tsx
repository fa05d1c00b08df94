import { PALETTE } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Input } from './Input';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactNode {
  return (
    <Input
      {...props}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={80}
      before={
        <View className="-mr-1 pl-3">
          <Icon name="magnify" color={PALETTE.muted} />
        </View>
      }
      after={
        props.value !== '' && (
          <Touchable
            label="Clear search"
            onPress={() => props.onChangeText('')}
            className="items-center justify-center"
          >
            <Icon name="close-circle" color={PALETTE.muted} />
          </Touchable>
        )
      }
    />
  );
}
