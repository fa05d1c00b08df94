import { speciesById } from '@sparedex/domain/catalog';
import type { Species } from '@sparedex/domain/catalog/types';
import { typeLabel } from '@sparedex/domain/creatures/describe';
import { movesFitting } from '@sparedex/domain/creatures/moves';
import { TONES, TYPE_LOOK } from '@sparedex/domain/look';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Emblem } from '@/components/creatures/Emblem';
import { SpeciesSheet } from '@/components/creatures/SpeciesSheet';
import { Badge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';

import type { SharedValues } from './values';

function Chosen({ species, shiny }: { species: Species; shiny: boolean }): ReactNode {
  return (
    <>
      <Emblem speciesId={species.id} shiny={shiny} />
      <View className="flex-1 gap-1">
        <Text variant="figure">{species.name}</Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          {species.types.map((type) => (
            <Badge key={type} label={typeLabel(type)} hue={TYPE_LOOK[type].color} />
          ))}
          <Text variant="label" tone="brand" className="ml-auto">
            Change
          </Text>
        </View>
      </View>
    </>
  );
}

function NotChosen(): ReactNode {
  return (
    <>
      <View className="h-[54px] w-[54px] items-center justify-center rounded-2xl border border-dashed border-brand/50">
        <Icon name="magnify" size={26} color={TONES.brand.hue} />
      </View>
      <Text variant="heading" className="flex-1">
        Choose a species
      </Text>
    </>
  );
}

/** Opens its picker at once when nothing is chosen yet, which saves a tap for each new creature. */
export function SpeciesField(): ReactNode {
  const { field, fieldState } = useController<SharedValues, 'speciesId'>({ name: 'speciesId' });
  const moves = useController<SharedValues, 'moveIds'>({ name: 'moveIds' }).field;
  const shiny = useWatch<SharedValues, 'shiny'>({ name: 'shiny' });
  const species = field.value === null ? null : speciesById(field.value);
  const [picking, setPicking] = useState(species === null);

  function pick({ id }: Species): void {
    field.onChange(id);
    moves.onChange(movesFitting(id, moves.value));
  }

  return (
    <>
      <Touchable
        label={species ? `${species.name}: change species` : 'Choose a species'}
        onPress={() => setPicking(true)}
        className={`${CARD} flex-row items-center gap-4 py-3.5 pl-3.5 pr-4`}
        style={species && { borderColor: `${TYPE_LOOK[species.types[0]].color}b3` }}
      >
        {species ? <Chosen species={species} shiny={shiny} /> : <NotChosen />}
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      <SpeciesSheet
        visible={picking}
        selectedId={field.value}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
