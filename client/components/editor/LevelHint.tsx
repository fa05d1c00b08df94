import { levelAdvice } from '@sparedex/domain/creatures/levelAdvice';
import { parseNumber } from '@sparedex/domain/numberField';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

import type { SharedValues } from './values';

/** The game hides level, so this says which levels fit the CP and offers the likeliest. */
export function LevelHint(): ReactNode {
  const [speciesId, cp] = useWatch<SharedValues, ['speciesId', 'cp']>({ name: ['speciesId', 'cp'] });
  const level = useController<SharedValues, 'level'>({ name: 'level' }).field;
  const { message, doubtful, offer } = levelAdvice(speciesId, parseNumber(cp), parseNumber(level.value));
  return (
    <View className="-my-2 min-h-11 flex-row flex-wrap items-center gap-x-2">
      <Text
        variant="caption"
        tone={doubtful ? 'warning' : undefined}
        aria-live="polite"
        className="min-w-[40%] flex-1"
      >
        {message}
      </Text>
      {offer !== null && (
        <Chip
          role="button"
          selected
          icon="auto-fix"
          label={`Use level ${offer}`}
          onPress={() => level.onChange(String(offer))}
        />
      )}
    </View>
  );
}
