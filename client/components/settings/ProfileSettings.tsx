import { cityLabel } from '@sparedex/domain/cities/types';
import { useState, type ReactNode } from 'react';

import { CitySheet } from '@/components/city/CitySheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useTrainer } from '@/context/account';
import { explain } from '@/lib/serviceError';

import { LevelSheet } from './LevelSheet';
import { RenameSheet } from './RenameSheet';
import { RowGroup } from './RowGroup';
import { useProfileUpdate } from './useProfileUpdate';

export function ProfileSettings(): ReactNode {
  const { trainerName, city, trainerLevel } = useTrainer();
  const [editing, setEditing] = useState<'name' | 'city' | 'level' | null>(null);
  const move = useProfileUpdate();
  const close = (): void => setEditing(null);
  return (
    <>
      <RowGroup label="Profile">
        <MenuRow
          icon="account-outline"
          label="Trainer name"
          detail={trainerName}
          onPress={() => setEditing('name')}
        />
        <MenuRow
          icon="city-variant-outline"
          label="City"
          detail={move.isPending ? 'Saving…' : cityLabel(city)}
          onPress={() => setEditing('city')}
        />
        <MenuRow
          icon="chevron-triple-up"
          label="Trainer level"
          detail={String(trainerLevel ?? 'Not shown')}
          onPress={() => setEditing('level')}
        />
      </RowGroup>
      {move.isError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={`Your city wasn't changed. ${explain(move.error)}`}
          action={{ label: 'Retry', onPress: () => move.mutate(move.variables) }}
        />
      )}
      {editing === 'name' && <RenameSheet onClose={close} />}
      {editing === 'level' && <LevelSheet onClose={close} />}
      <CitySheet
        visible={editing === 'city'}
        selectedId={city.id}
        onPick={({ id }) => move.mutate({ cityId: id })}
        onClose={close}
      />
    </>
  );
}
