import { TONES } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';

import { SOURCES } from './sources';

interface Props {
  onChoose: () => void;
  reading?: boolean;
  /** Why the last file could not be imported. */
  refusal?: string;
}

export function ChooseFile({ onChoose, reading, refusal }: Props): ReactNode {
  return (
    <Screen title="Import" subtitle="From a scanner or a spreadsheet">
      {refusal ? <Notice tone="error" icon="alert-circle-outline" message={refusal} /> : null}
      <EmptyState
        icon="tray-arrow-down"
        title="Bring your whole collection"
        message="You see a preview before anything is saved, and rows you imported before are never added twice."
      >
        <Button
          label={reading ? 'Reading the file' : 'Choose a file'}
          icon="file-outline"
          busy={reading}
          onPress={onChoose}
        />
      </EmptyState>
      <Section label="Files that work">
        <Card>
          {Object.values(SOURCES).map(({ title, icon, howToGet }) => (
            <View key={title} className="flex-row gap-3">
              <Icon name={icon} color={TONES.brand.hue} />
              <View className="flex-1">
                <Text variant="label">{title}</Text>
                <Text variant="caption">{howToGet}</Text>
              </View>
            </View>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
