import { TONES, type Tone } from '@sparedex/domain/look';
import type { Message } from '@sparedex/domain/messages/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { tint } from '@/components/ui/tint';
import { useAccount, useAccountStore } from '@/context/account';
import { useOnline } from '@/lib/connection';
import { createOutbox, type Pending } from '@/store/messages/outbox';

import { clockTime, dayName } from './times';

const CAPTIONS: Record<Pending['status'], string> = { sending: 'Sending…', sent: 'Sent', failed: 'Not sent' };

interface BubbleProps {
  sender: string;
  body: string;
  caption: string;
  /** Only the trainer's own messages have one. */
  tone?: Tone;
}

function Bubble({ sender, body, caption, tone }: BubbleProps): ReactNode {
  return (
    <View
      accessible
      role="article"
      aria-label={`${sender}, ${caption}: ${body}`}
      className={`max-w-[85%] rounded-[20px] border border-edge bg-card px-3.5 py-2 ${tone ? 'self-end rounded-br-md' : 'self-start rounded-bl-md'}`}
      style={tone && tint(TONES[tone].hue)}
    >
      <Text selectable tone="neutral">
        {body}
      </Text>
      <Text variant="caption" className="text-right">
        {caption}
      </Text>
    </View>
  );
}

interface MessageProps extends Message {
  trainerName: string;
  startsDay: boolean;
}

export function MessageBubble({
  senderId,
  body,
  createdAt,
  trainerName,
  startsDay,
}: MessageProps): ReactNode {
  const mine = senderId === useAccount().uid;
  return (
    <View className="pt-1.5">
      {startsDay && (
        <Text variant="section" className="py-3 text-center">
          {dayName(createdAt)}
        </Text>
      )}
      <Bubble
        sender={mine ? 'You' : trainerName}
        body={body}
        caption={clockTime(createdAt)}
        tone={mine ? 'brand' : undefined}
      />
    </View>
  );
}

export function PendingBubble({ message }: { message: Pending }): ReactNode {
  const outbox = useAccountStore(createOutbox);
  const online = useOnline();
  const failed = message.status === 'failed';
  return (
    <View className="items-end gap-1.5 pt-1.5">
      <Bubble
        sender="You"
        body={message.body}
        caption={CAPTIONS[message.status]}
        tone={failed ? 'error' : 'brand'}
      />
      <FieldError message={message.reason} />
      {failed && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button kind="quiet" label="Discard" onPress={() => outbox.discard(message.id)} />
          <Button
            kind="secondary"
            icon="refresh"
            label="Send again"
            disabled={!online}
            onPress={() => outbox.send(message)}
          />
        </View>
      )}
    </View>
  );
}
