import { moveById, speciesById } from '@sparedex/domain/catalog';
import { findMoves } from '@sparedex/domain/catalog/find';
import type { Species } from '@sparedex/domain/catalog/types';
import { typeLabel } from '@sparedex/domain/creatures/describe';
import { toggleMove } from '@sparedex/domain/creatures/moves';
import { MAX_CHARGED_MOVES } from '@sparedex/domain/limits';
import { TYPE_LOOK } from '@sparedex/domain/look';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Divider, Section } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';

import type { SharedValues } from './values';

/** Smeargle can know any move. Past this many of a kind, the rest are found by typing. */
const MOST_CHIPS = 30;

interface Props {
  species: Species;
  chosen: number[];
  onChange: (moveIds: number[]) => void;
}

function MoveChips({ species, chosen, onChange }: Props): ReactNode {
  const [text, setText] = useState('');
  const found = new Set(findMoves(text).map(({ id }) => id));

  function chips(label: string, moveIds: readonly number[]): ReactNode {
    const offered = moveIds.filter((id) => found.has(id)).slice(0, MOST_CHIPS);
    const moves = moveIds.filter((id) => offered.includes(id) || chosen.includes(id)).map(moveById);
    return (
      <View role="group" aria-label={label}>
        <ChipRow>
          {moves.map(({ id, name, type }) => {
            const elite = species.eliteMoveIds.includes(id);
            const selected = chosen.includes(id);
            return (
              <Chip
                key={id}
                label={elite ? `${name} · Elite` : name}
                spokenLabel={`${name}, ${typeLabel(type)}${elite ? ', elite' : ''}`}
                icon={selected ? 'check' : TYPE_LOOK[type].glyph}
                iconColor={selected ? undefined : TYPE_LOOK[type].color}
                selected={selected}
                onPress={() => onChange(toggleMove(chosen, id))}
              />
            );
          })}
        </ChipRow>
      </View>
    );
  }

  return (
    <View className="-my-1 gap-1.5">
      {species.chargedMoveIds.length > MOST_CHIPS && (
        <SearchField
          label="Find a move"
          placeholder="Type to find more moves"
          value={text}
          onChangeText={setText}
        />
      )}
      {chips('Fast moves', species.fastMoveIds)}
      <Divider />
      {chips('Charged moves', species.chargedMoveIds)}
    </View>
  );
}

export function MovesField({ label }: { label: string }): ReactNode {
  const speciesId = useWatch<SharedValues, 'speciesId'>({ name: 'speciesId' });
  const { field, fieldState } = useController<SharedValues, 'moveIds'>({ name: 'moveIds' });
  return (
    <Section label={label} aside={`1 fast, up to ${MAX_CHARGED_MOVES} charged`}>
      <Card>
        {speciesId === null ? (
          <Text variant="caption">Choose a species to see its moves.</Text>
        ) : (
          <MoveChips
            key={speciesId}
            species={speciesById(speciesId)}
            chosen={field.value}
            onChange={field.onChange}
          />
        )}
        <FieldError message={fieldState.error?.message} />
      </Card>
    </Section>
  );
}
