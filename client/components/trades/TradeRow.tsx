import { counterpartOf, turnOf } from '@sparedex/domain/trades/negotiation';
import type { Negotiation } from '@sparedex/domain/trades/types';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shortTime } from '@/components/messages/times';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TrainerRow } from '@/components/ui/TrainerRow';
import { useTrainer } from '@/context/account';

import { describeSide, followsWithdrawal } from './wording';

export function TradeRow({
  negotiation,
  onPress,
}: {
  negotiation: Negotiation;
  onPress: () => void;
}): ReactNode {
  const { id: uid } = useTrainer();
  const { id: otherId, trainerName } = counterpartOf(negotiation, uid);
  const time = shortTime(negotiation.updatedAt);
  const terms = `${describeSide(negotiation, uid)} for ${describeSide(negotiation, otherId)}`;
  const marks = [
    ...(turnOf(negotiation) === uid ? [{ label: 'Your turn', tone: 'wanted' } as const] : []),
    ...(followsWithdrawal(negotiation) ? [{ label: WORDING.itemWithdrawn, tone: 'warning' } as const] : []),
  ];
  const spoken = [`${trainerName}, ${negotiation.status}`, terms, ...marks.map(({ label }) => label), time];
  return (
    <TrainerRow label={spoken.join('. ')} trainerName={trainerName} time={time} onPress={onPress}>
      <Text variant="detail">{terms}</Text>
      {marks.length > 0 && (
        <View className="flex-row flex-wrap gap-1 pt-1">
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </View>
      )}
    </TrainerRow>
  );
}
