import { formsOf, speciesById } from '@sparedex/domain/catalog';
import { CREATURE_NAMES } from '@sparedex/domain/catalog/names';
import { useState, type ReactNode } from 'react';

import { SpeciesSheet } from '@/components/creatures/SpeciesSheet';
import { ChoiceField } from '@/components/ui/ChoiceField';

import type { SearchChoices } from './useSearchChoices';

/** "Giratina" stands for every form, and "Giratina (Altered)" for one. */
function nameOf(speciesId: number, allForms: boolean): string {
  const { name, dex } = speciesById(speciesId);
  return (allForms && CREATURE_NAMES.find(([each]) => each === dex)?.[1]) || name;
}

export function SpeciesFilter({ filters: { speciesId, allForms }, setFilters }: SearchChoices): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceField
        label="Species"
        icon="magnify"
        value={speciesId === null ? undefined : nameOf(speciesId, allForms)}
        placeholder="Any species"
        onPress={() => setOpen(true)}
        onClear={() => setFilters({ speciesId: null })}
      />
      <SpeciesSheet
        visible={open}
        selectedId={speciesId}
        // Picking "Vulpix" means any Vulpix; picking "Alolan Vulpix" chooses a form.
        onPick={({ id, dex }) => setFilters({ speciesId: id, allForms: id === formsOf(dex)[0]?.id })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
