import { GENDER_LABELS, TRAIT_LABELS } from '@sparedex/domain/creatures/describe';
import { toggleTrait } from '@sparedex/domain/creatures/schema';
import { tradeBan } from '@sparedex/domain/creatures/trading';
import { GENDERS, TRAITS } from '@sparedex/domain/creatures/types';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { FormField } from '@/components/ui/TextField';

import { ShinyChip } from './ShinyChip';
import type { EntryValues } from './values';

function MoreFields(): ReactNode {
  const { control } = useFormContext<EntryValues>();
  const traits = useController({ control, name: 'traits' }).field;
  const gender = useController({ control, name: 'gender' }).field;
  return (
    <Card>
      <View className="-my-1 gap-1.5">
        <ChipRow>
          {TRAITS.map((trait) => (
            <Chip
              key={trait}
              label={TRAIT_LABELS[trait]}
              selected={traits.value.includes(trait)}
              onPress={() => traits.onChange(toggleTrait(traits.value, trait))}
            />
          ))}
        </ChipRow>
        <Divider />
        <ChipRow>
          {GENDERS.map((each) => (
            <Chip
              key={each}
              icon={`gender-${each}`}
              label={GENDER_LABELS[each]}
              selected={gender.value === each}
              onPress={() => gender.onChange(gender.value === each ? null : each)}
            />
          ))}
        </ChipRow>
      </View>
      <FormField
        control={control}
        name="catchYear"
        label="Catch year"
        placeholder="Such as 2017"
        inputMode="numeric"
      />
    </Card>
  );
}

/** Shiny and Tradeable, with the rest of what traders care about tucked under More. */
export function EntryOptions(): ReactNode {
  const { control } = useFormContext<EntryValues>();
  const tradeable = useController({ control, name: 'tradeable' }).field;
  const [speciesId, traits, gender, catchYear] = useWatch({
    control,
    name: ['speciesId', 'traits', 'gender', 'catchYear'],
  });
  const { errors } = useFormState({ control, name: 'catchYear' });
  const [open, setOpen] = useState(false);
  if (errors.catchYear && !open) setOpen(true);

  const ban = speciesId === null ? null : tradeBan({ speciesId, traits });
  const details = [...traits, gender, catchYear].filter(Boolean).length;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <ShinyChip label="Shiny" />
        <Chip
          large
          tone="tradeable"
          icon="swap-horizontal"
          label="Tradeable"
          selected={tradeable.value && ban === null}
          disabled={ban !== null}
          onPress={() => tradeable.onChange(!tradeable.value)}
        />
        <Chip
          large
          role="button"
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={details > 0 ? `More · ${details}` : 'More'}
          selected={details > 0}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && <MoreFields />}
      {ban !== null && (
        <Notice icon="swap-horizontal" message={`${ban} You can store it, but not list it.`} />
      )}
    </>
  );
}
