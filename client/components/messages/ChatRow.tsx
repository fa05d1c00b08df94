import type { Chat } from '@sparedex/domain/messages/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { shortTime } from './times';

export function ChatRow({ chat, onPress }: { chat: Chat; onPress: () => void }): ReactNode {
  const { trainerName, unread } = chat;
  const time = shortTime(chat.lastMessageAt);
  const preview = chat.sentByMe ? `You: ${chat.preview}` : chat.preview;
  return (
    <Touchable
      label={`${trainerName}, ${unread > 0 ? `${unread} unread, ` : ''}${time}. ${preview}`}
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
      </View>
    </Touchable>
  );
}
