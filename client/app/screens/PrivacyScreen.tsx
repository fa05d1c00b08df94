import { cityLabel } from '@sparedex/domain/cities/types';
import { TONES } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KnownFacts } from '@/components/settings/KnownFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RouteProps } from '@/constants/routes';
import { useTrainer } from '@/context/account';

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>): ReactNode {
  const { city, trainerName } = useTrainer();
  return (
    <Screen title="What Sparedex knows" subtitle="What is stored, and who sees it">
      <Card tone="tradeable">
        <View className="flex-row items-center gap-3">
          <Icon name="shield-check" size={32} color={TONES.tradeable.hue} />
          <View className="flex-1">
            <Text variant="caption">All it knows of where you are</Text>
            <Text variant="figure">{cityLabel(city)}</Text>
          </View>
        </View>
        <Text>
          Sparedex never asks for your location and stores no coordinates. Where to meet is yours to agree in
          messages.
        </Text>
        <Button
          kind="secondary"
          icon="eye-outline"
          label="See what others see"
          onPress={() => navigation.navigate('Profile', { name: trainerName })}
        />
      </Card>
      <KnownFacts />
    </Screen>
  );
}
