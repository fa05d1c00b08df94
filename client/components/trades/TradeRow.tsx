import { counterpartOf, turnOf } from '@sparedex/domain/trades/negotiation';
import type { Negotiation } from '@sparedex/domain/trades/types';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shortTime } from '@/components/messages/times';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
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
  return (
    <Touchable
      label={[`${trainerName}, ${negotiation.status}`, terms, ...marks.map(({ label }) => label), time].join(
        '. ',
      )}
      onPress={onPress}
      className={`${CARD} flex-row items-center gap-3 p-3 pr-4`}
    >
      <Avatar name={trainerName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {trainerName}
          </Text>
          <Text variant="caption">{time}</Text>
        </View>
        <Text variant="detail">{terms}</Text>
        {marks.length > 0 && (
          <View className="flex-row flex-wrap gap-1 pt-1">
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}
