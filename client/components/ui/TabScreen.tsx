import { useNavigation } from '@react-navigation/native';
import { TONES } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Navigation } from '@/constants/routes';
import { useTrainer } from '@/context/account';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';
import { tint } from './tint';

/** A tab's first screen, under the trainer's city and the ways to their profile and settings. */
export function TabScreen({
  menu,
  ...screen
}: Omit<ScreenProps, 'topRow'> & { menu?: ReactNode }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { city, trainerName } = useTrainer();
  const topRow = (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <View className="flex-1 flex-row">
        <View
          className="min-h-8 shrink flex-row items-center gap-1.5 rounded-full border px-3"
          style={tint(TONES.brand.hue)}
        >
          <Icon name="city-variant" size={14} color={TONES.brand.pale} />
          <Text
            variant="section"
            tone="brand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {city.name}
          </Text>
        </View>
      </View>
      {menu}
      <IconButton
        icon="share-variant"
        label="Share your profile"
        onPress={() => navigation.navigate('Profile', { name: trainerName, share: true })}
      />
      <IconButton icon="cog" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </View>
  );
  return <Screen {...screen} topRow={topRow} />;
}
