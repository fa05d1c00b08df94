import type { Tone } from '@sparedex/domain/look';
import type { RowNote } from '@sparedex/domain/transfer/types';
import { countOf, formatCount } from '@sparedex/domain/wording';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const NOTES_IN_PLACE = 3;

interface Props {
  title: string;
  tone: Tone;
  notes: readonly RowNote[];
}

/** The first few notes about a file's rows, and a sheet with them all. */
export function RowNotes({ title, tone, notes }: Props): ReactNode {
  const [showingAll, setShowingAll] = useState(false);
  const count = countOf(notes.length, 'row');

  function renderNote({ row, reason }: RowNote): ReactElement {
    return (
      <View accessible className="flex-row gap-2">
        <Text variant="detail" tone={tone} className="min-w-[72px]">
          Row {formatCount(row)}
        </Text>
        <Text variant="detail" className="min-w-0 flex-1">
          {reason}
        </Text>
      </View>
    );
  }

  if (notes.length === 0) return null;
  return (
    <Section label={title} aside={count}>
      <Card tone={tone}>
        {notes.slice(0, NOTES_IN_PLACE).map((note) => (
          <View key={note.row}>{renderNote(note)}</View>
        ))}
        {notes.length > NOTES_IN_PLACE && (
          <Button
            kind="quiet"
            className="-my-2"
            label={`Show all ${title.toLowerCase()}`}
            onPress={() => setShowingAll(true)}
          />
        )}
      </Card>
      <Sheet
        tall
        visible={showingAll}
        title={title}
        subtitle={`${count}, numbered as in a spreadsheet`}
        onClose={() => setShowingAll(false)}
      >
        <List items={notes} keyOf={({ row }) => String(row)} renderItem={renderNote} empty={null} />
      </Sheet>
    </Section>
  );
}
