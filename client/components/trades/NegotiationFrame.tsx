import { useNavigation } from '@react-navigation/native';
import { counterpartOf } from '@sparedex/domain/trades/negotiation';
import type { Negotiation } from '@sparedex/domain/trades/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Navigation } from '@/constants/routes';
import { useTrainer } from '@/context/account';

import { describeStanding, STATUS_LOOKS } from './wording';

interface Props {
  /** Left out while there is none to show. */
  negotiation?: Negotiation;
  footer?: ReactNode;
  children: ReactNode;
}

const TITLE = 'Negotiation';

/** The screen around a draft or a negotiation: who it is with, the way to message them, and its status. */
export function NegotiationFrame({ negotiation, footer, children }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { id: uid } = useTrainer();
  if (!negotiation) return <Screen title={TITLE}>{children}</Screen>;

  const { id: trainerId, trainerName } = counterpartOf(negotiation, uid);
  const openThread = (): void => navigation.navigate('Thread', { trainerId }, { pop: true });
  return (
    <Screen
      title={TITLE}
      subtitle={`with ${trainerName}`}
      actions={<IconButton icon="message" label="Message" onPress={openThread} />}
      footer={footer}
    >
      <Card role="group" aria-label="Status" aria-live="polite">
        <View className="items-start gap-2">
          <Badge {...STATUS_LOOKS[negotiation.status]} />
          <Text>{describeStanding(negotiation, uid)}</Text>
        </View>
      </Card>
      {children}
    </Screen>
  );
}
