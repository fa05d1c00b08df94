import { MAX_MESSAGE_LENGTH } from '@sparedex/domain/limits';
import { bodySchema, TOO_LONG } from '@sparedex/domain/messages/schema';
import { formatCount } from '@sparedex/domain/wording';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { FieldError } from '@/components/ui/TextField';
import { useAccountStore } from '@/context/account';
import { useOnline } from '@/lib/connection';
import { createMessageDrafts } from '@/store/messages/drafts';
import { createOutbox } from '@/store/messages/outbox';

export function Composer({ trainerId }: { trainerId: string }): ReactNode {
  const outbox = useAccountStore(createOutbox);
  const drafts = useAccountStore(createMessageDrafts);
  const online = useOnline();
  const text = useStore(
    drafts.state,
    (state) => state.drafts.find((each) => each.trainerId === trainerId)?.text ?? '',
  );
  const body = text.trim();

  function send(): void {
    void outbox.send({ id: randomUUID(), trainerId, body });
    drafts.write(trainerId, '');
  }

  return (
    <>
      {body.length > MAX_MESSAGE_LENGTH && (
        <FieldError message={`${TOO_LONG}. This has ${formatCount(body.length)}.`} />
      )}
      <View className="flex-row items-end gap-2">
        <Input
          label="Message"
          placeholder="Write a message"
          multiline
          value={text}
          invalid={body.length > MAX_MESSAGE_LENGTH}
          onChangeText={(typed) => drafts.write(trainerId, typed)}
          className="flex-1 web:[&>textarea]:[field-sizing:content]"
          style={{ maxHeight: 130, lineHeight: 22 }}
        />
        <IconButton
          primary
          icon="send"
          label="Send"
          disabled={!online || !bodySchema.isValidSync(body)}
          onPress={send}
        />
      </View>
    </>
  );
}
