import { TONES, type Tone } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { explain } from '@/lib/serviceError';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tint } from './tint';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'brand', children }: EmptyProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View
        className="mb-2 h-16 w-16 items-center justify-center rounded-3xl border"
        style={tint(TONES[tone].hue)}
      >
        <Icon name={icon} size={30} color={TONES[tone].hue} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {message ? <Text className="max-w-[320px] text-center">{message}</Text> : null}
      {children && <View className="mt-3 max-w-full gap-2">{children}</View>}
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <View className="items-center gap-3 py-10">
      <ActivityIndicator color={TONES.brand.hue} aria-label={label} />
      <Text variant="caption" aria-hidden>
        {label}…
      </Text>
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <EmptyState icon="cloud-off-outline" tone="warning" title="That didn't load" message={explain(error)}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
