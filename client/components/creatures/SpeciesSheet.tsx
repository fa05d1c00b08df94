import { findSpecies } from '@sparedex/domain/catalog/find';
import type { Species } from '@sparedex/domain/catalog/types';
import { dexLabel, typeLabel } from '@sparedex/domain/creatures/describe';
import type { ReactNode } from 'react';

import { Picker, type Choice } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';

import { Emblem } from './Emblem';

interface Props {
  visible: boolean;
  selectedId: number | null;
  onPick: (species: Species) => void;
  onClose: () => void;
}

function describe({ id, name, dex, types }: Species): Choice {
  return {
    title: name,
    caption: `${dexLabel(dex)} · ${types.map(typeLabel).join(', ')}`,
    picture: <Emblem speciesId={id} size={40} />,
  };
}

export function SpeciesSheet({ visible, selectedId, onPick, onClose }: Props): ReactNode {
  return (
    <Sheet
      tall
      visible={visible}
      title="Choose a species"
      subtitle="By name in any language, or by number"
      onClose={onClose}
    >
      <Picker
        searchLabel="Search species"
        placeholder="Name or number"
        find={findSpecies}
        describe={describe}
        selectedId={selectedId}
        onPick={(species) => {
          onClose();
          onPick(species);
        }}
        empty={
          <EmptyState
            icon="magnify"
            title="No species matches"
            message="Check the spelling, or try its number."
          />
        }
      />
    </Sheet>
  );
}
