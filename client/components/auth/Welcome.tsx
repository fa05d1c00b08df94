import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import mark from '@/assets/mark.png';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

/** The frame of the screens that come before a profile: the app's name above, the disclaimer below. */
export function Welcome({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Screen title={title}>
      <View className="w-full max-w-[420px] grow justify-center gap-4 self-center">
        <View className="items-center gap-1 pb-1">
          <Image source={mark} aria-hidden alt="" style={{ width: 88, height: 88 }} />
          <Text
            variant="title"
            role="heading"
            aria-level={title ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            style={{ fontSize: 30, lineHeight: 40 }}
          >
            Sparedex
          </Text>
          <Text className="text-center">List your spares. Trade in your city.</Text>
        </View>
        {children}
      </View>
      <Text variant="caption" className="max-w-[420px] self-center text-center">
        {WORDING.disclaimer}
      </Text>
    </Screen>
  );
}
