import { TONES, type Tone } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { explain } from '@/lib/serviceError';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tint } from './tint';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** These report an outcome. The other tones are static information. */
const ANNOUNCED_TONES: readonly Tone[] = ['error', 'warning', 'tradeable'];

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A banner within a screen. */
export function Notice({
  message,
  tone = 'neutral',
  icon = 'information-outline',
  action,
}: Props): ReactNode {
  useAnnouncement(ANNOUNCED_TONES.includes(tone) ? message : undefined);
  return (
    <View
      className="min-h-11 flex-row items-center gap-2 rounded-2xl border px-3"
      style={tint(TONES[tone].hue)}
    >
      <Icon name={icon} size={18} color={TONES[tone].pale} />
      <Text
        variant="detail"
        tone={tone}
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-1 py-2"
      >
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          className="max-w-[45%] items-center justify-center"
        >
          <Text variant="label" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Says why an action failed. Shows nothing while there is no error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={explain(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
