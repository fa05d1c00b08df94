import { moveById } from '@sparedex/domain/catalog';
import { findMoves } from '@sparedex/domain/catalog/find';
import type { Move } from '@sparedex/domain/catalog/types';
import { typeLabel } from '@sparedex/domain/creatures/describe';
import { TYPE_LOOK } from '@sparedex/domain/look';
import { useState, type ReactNode } from 'react';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { Icon } from '@/components/ui/Icon';
import { Picker, type Choice } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';

function describe({ name, kind, type }: Move): Choice {
  const { glyph, color } = TYPE_LOOK[type];
  return {
    title: name,
    caption: `${typeLabel(type)} · ${kind} move`,
    picture: <Icon name={glyph} color={color} />,
  };
}

/** A filter's choice of one move, out of all the game has. */
export function MoveField({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (moveId: number | null) => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceField
        label="Move"
        icon="sword"
        value={value === null ? undefined : moveById(value).name}
        placeholder="Any move"
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet tall visible={open} title="Choose a move" onClose={() => setOpen(false)}>
        <Picker
          searchLabel="Search moves"
          placeholder="Move name"
          find={findMoves}
          describe={describe}
          selectedId={value}
          onPick={({ id }) => {
            setOpen(false);
            onChange(id);
          }}
          empty={<EmptyState icon="magnify" title="No move matches" message="Check the spelling." />}
        />
      </Sheet>
    </>
  );
}
