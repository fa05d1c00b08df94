import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { copyText, shareText } from './actions';

interface Props {
  /** Names the text in the confirmation: "List copied". */
  what: string;
  text: string;
  lines: number;
}

/** The start of a text, and the ways to pass all of it on. */
export function Preview({ what, text, lines }: Props): ReactNode {
  return (
    <View role="group" aria-label={what} className="gap-2">
      <View className="rounded-2xl border border-raised bg-field p-3">
        <Text variant="detail" numberOfLines={lines}>
          {text}
        </Text>
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          icon="share-variant"
          label="Share"
          className="grow"
          onPress={() => shareText(what, text)}
        />
        <Button icon="content-copy" label="Copy" className="grow" onPress={() => copyText(what, text)} />
      </ButtonRow>
    </View>
  );
}
