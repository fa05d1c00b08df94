import { boundsLabel } from '@sparedex/domain/bounds';
import { moveById } from '@sparedex/domain/catalog';
import { cityLabel } from '@sparedex/domain/cities/types';
import { hasForms, NO_FILTERS } from '@sparedex/domain/search/filters';
import { useState, type ReactNode } from 'react';

import { CitySheet } from '@/components/city/CitySheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useTrainer } from '@/context/account';

import { FilterSheet } from './FilterSheet';
import type { SearchChoices } from './useSearchChoices';

export function FilterChips({ filters, city, setFilters, setCity }: SearchChoices): ReactNode {
  const ownCity = useTrainer().city;
  const [open, setOpen] = useState<'city' | 'filters' | null>(null);
  const { speciesId, allForms, level, cp, shinyOnly, moveId } = filters;
  const away = city.id !== ownCity.id;
  const chosenInSheet = [
    ['level', boundsLabel('Level', level)],
    ['cp', boundsLabel('CP', cp)],
    ['moveId', moveId === null ? null : moveById(moveId).name],
  ] as const;

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon="city-variant"
          label={city.name}
          spokenLabel={`City: ${cityLabel(city)}`}
          selected={away}
          onPress={() => setOpen('city')}
        />
        <Chip
          icon="creation"
          tone="shiny"
          label="Shiny"
          spokenLabel="Shiny only"
          selected={shinyOnly}
          onPress={() => setFilters({ shinyOnly: !shinyOnly })}
        />
        <Chip role="button" icon="tune" label="Filters" onPress={() => setOpen('filters')} />
        {speciesId !== null && hasForms(speciesId) && (
          <Chip label="All forms" selected={allForms} onPress={() => setFilters({ allForms: !allForms })} />
        )}
        {chosenInSheet.map(
          ([name, label]) =>
            label !== null && (
              <Chip
                key={name}
                selected
                role="button"
                icon="close"
                label={label}
                spokenLabel={`Remove ${label}`}
                onPress={() => setFilters({ [name]: NO_FILTERS[name] })}
              />
            ),
        )}
        {away && (
          <Chip role="button" icon="arrow-u-left-top" label="My city" onPress={() => setCity(ownCity)} />
        )}
      </ChipRow>
      <CitySheet
        visible={open === 'city'}
        title="Choose a city"
        selectedId={city.id}
        onPick={setCity}
        onClose={() => setOpen(null)}
      />
      <FilterSheet
        visible={open === 'filters'}
        filters={filters}
        onApply={setFilters}
        onClose={() => setOpen(null)}
      />
    </>
  );
}
