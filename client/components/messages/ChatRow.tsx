import type { Chat } from '@sparedex/domain/messages/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TrainerRow } from '@/components/ui/TrainerRow';

import { shortTime } from './times';

export function ChatRow({ chat, onPress }: { chat: Chat; onPress: () => void }): ReactNode {
  const { trainerName, unread } = chat;
  const time = shortTime(chat.lastMessageAt);
  const preview = chat.sentByMe ? `You: ${chat.preview}` : chat.preview;
  return (
    <TrainerRow
      label={`${trainerName}, ${unread > 0 ? `${unread} unread, ` : ''}${time}. ${preview}`}
      trainerName={trainerName}
      time={time}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <Text
          variant="detail"
          numberOfLines={1}
          className={`flex-1 ${unread > 0 ? 'font-semibold' : 'opacity-80'}`}
        >
          {preview}
        </Text>
        <CountBadge count={unread} />
      </View>
    </TrainerRow>
  );
}
