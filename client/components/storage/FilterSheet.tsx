import { yupResolver } from '@hookform/resolvers/yup';
import { boundsField } from '@sparedex/domain/bounds';
import { ELEMENT_TYPES, type ElementType } from '@sparedex/domain/catalog/types';
import { typeLabel } from '@sparedex/domain/creatures/describe';
import { NO_REFINEMENTS, type Refinements } from '@sparedex/domain/creatures/listing';
import { CP, LEVEL } from '@sparedex/domain/limits';
import { TYPE_LOOK } from '@sparedex/domain/look';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { array, boolean, mixed, number, object, type ObjectSchema } from 'yup';

import { MoveField } from '@/components/creatures/MoveField';
import { BoundsFields } from '@/components/ui/BoundsFields';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Labelled } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/Toggle';

const schema: ObjectSchema<Refinements> = object({
  types: array(mixed<ElementType>().required()).required(),
  cp: boundsField('CP', CP),
  level: boundsField('Level', LEVEL),
  moveId: number().nullable().defined(),
  duplicates: boolean().required(),
});

interface Props {
  current: Refinements;
  onApply: (chosen: Refinements) => void;
  onClose: () => void;
}

export function FilterSheet({ current, onApply, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useForm<Refinements>({
    resolver: yupResolver(schema),
    defaultValues: current,
  });
  const types = useController({ control, name: 'types' }).field;
  const move = useController({ control, name: 'moveId' }).field;
  const duplicates = useController({ control, name: 'duplicates' }).field;

  function apply(chosen: Refinements): void {
    onApply(chosen);
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button kind="secondary" label="Clear all" onPress={() => apply(NO_REFINEMENTS)} className="grow" />
      <Button label="Apply" onPress={handleSubmit(apply)} className="grow" />
    </ButtonRow>
  );
  return (
    <Sheet visible title="Filters" onClose={onClose} footer={footer}>
      <ToggleRow
        label="Duplicates only"
        hint="Species you have more than one of"
        value={duplicates.value}
        onChange={duplicates.onChange}
      />
      <BoundsFields control={control} name="cp" label="CP" range={CP} />
      <BoundsFields control={control} name="level" label="Level" range={LEVEL} />
      <MoveField value={move.value} onChange={move.onChange} />
      <Labelled label="Type">
        <ChipRow>
          {ELEMENT_TYPES.map((type) => (
            <Chip
              key={type}
              label={typeLabel(type)}
              icon={TYPE_LOOK[type].glyph}
              iconColor={TYPE_LOOK[type].color}
              selected={types.value.includes(type)}
              onPress={() =>
                types.onChange(ELEMENT_TYPES.filter((each) => types.value.includes(each) !== (each === type)))
              }
            />
          ))}
        </ChipRow>
      </Labelled>
    </Sheet>
  );
}
