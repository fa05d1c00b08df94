import type { Negotiation } from '@sparedex/domain/trades/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shortTime } from '@/components/messages/times';
import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTrainer } from '@/context/account';

import { describeEvent } from './wording';

/** What has happened, the latest first. It takes focus so that a keyboard can scroll a trade that has no buttons. */
export function History({ negotiation }: { negotiation: Negotiation }): ReactNode {
  const { id: uid } = useTrainer();
  const lines = negotiation.history.map((event, index) => (
    <View key={index} role="listitem" className="flex-row gap-3">
      <Text variant="detail" className="flex-1">
        {describeEvent(negotiation, uid, event)}
      </Text>
      <Text variant="caption">{shortTime(event.at)}</Text>
    </View>
  ));
  return (
    <Section label="History">
      <Card role="list" aria-label="History" tabIndex={0}>
        {lines.reverse()}
      </Card>
    </Section>
  );
}
