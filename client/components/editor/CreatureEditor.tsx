import { useNavigation } from '@react-navigation/native';
import { entrySchema, type EntryInput } from '@sparedex/domain/creatures/schema';
import type { Entry } from '@sparedex/domain/creatures/types';
import { CP, LEVEL, MAX_NOTE_LENGTH } from '@sparedex/domain/limits';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { entryRemoval } from '@/components/storage/removal';
import { Card, Section } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';
import type { Navigation } from '@/constants/routes';
import { useEntry, useEntryActions } from '@/context/collection';

import { Editor } from './Editor';
import { EntryOptions } from './EntryOptions';
import { LevelHint } from './LevelHint';
import { MovesField } from './MovesField';
import { NumberSlider } from './NumberSlider';
import { SpeciesField } from './SpeciesField';
import { entryFields, entryValues, type EntryValues } from './values';

function NoteField(): ReactNode {
  const { control } = useFormContext<EntryValues>();
  const { length } = useWatch({ control, name: 'note' });
  const hint = `Public while this creature is tradeable · ${length}/${MAX_NOTE_LENGTH}`;
  return (
    <FormField
      control={control}
      name="note"
      label="Note"
      placeholder="Anything a trader should know"
      multiline
      hint={hint}
    />
  );
}

interface Props {
  /** The entry to edit or to copy. */
  entry: Entry | undefined;
  copying: boolean;
}

export function CreatureEditor({ entry, copying }: Props): ReactNode {
  const navigation = useNavigation<Navigation>();
  const actions = useEntryActions();
  const editing = copying ? undefined : entry;
  const stored = useEntry(editing?.id);
  const negotiationId = stored?.lockedInNegotiationId;

  function save(input: EntryInput): Promise<void> {
    const fields = entryFields(input);
    return stored
      ? actions.update([stored.id], fields)
      : actions.add([{ ...fields, importKey: editing?.importKey ?? null }]);
  }

  return (
    <Editor<EntryValues, EntryInput>
      title={editing ? 'Edit creature' : 'Add creature'}
      subtitle={editing ? 'In your storage' : 'Only species, CP and level are needed'}
      schema={entrySchema}
      values={entryValues(entry)}
      nextValues={editing ? undefined : entryValues()}
      onSave={save}
      removal={editing && { ...entryRemoval([editing]), onConfirm: () => actions.remove([editing.id]) }}
      actions={
        stored && (
          <IconButton
            icon="content-duplicate"
            label="Duplicate"
            onPress={() => navigation.replace('CreatureEditor', { copyOf: stored.id })}
          />
        )
      }
    >
      {negotiationId ? (
        <Notice
          tone="warning"
          icon="lock"
          message="Reserved for an accepted trade. It can't be changed or deleted until that ends."
          action={{
            label: 'View trade',
            onPress: () => navigation.navigate('Negotiation', { negotiationId }),
          }}
        />
      ) : null}
      {editing && !stored && (
        <Notice tone="warning" message="This creature has left your storage. Saving adds it again." />
      )}
      <SpeciesField />
      <EntryOptions />
      <Section label="Power">
        <Card>
          <NumberSlider name="cp" label="CP" range={CP} />
          <NumberSlider name="level" label="Level" range={LEVEL} />
          <LevelHint />
        </Card>
      </Section>
      <MovesField label="Moveset" />
      <NoteField />
    </Editor>
  );
}
