import { yupResolver } from '@hookform/resolvers/yup';
import { cityLabel, type City } from '@sparedex/domain/cities/types';
import { profileSchema, type ProfileInput } from '@sparedex/domain/profile/schema';
import { WORDING } from '@sparedex/domain/wording';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CitySheet } from '@/components/city/CitySheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/Toggle';
import { useAccount } from '@/context/account';
import { useServices } from '@/context/app';

import { describeVisibility, TrainerLevelField, TrainerNameField } from './fields';
import { useNameClaim } from './useNameClaim';

export function SetupForm(): ReactNode {
  const { profiles } = useServices();
  const { uid } = useAccount();
  const [choosingCity, setChoosingCity] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { trainerName: '', trainerLevel: null, isPublic: true },
  });
  const cityControl = useController({ control, name: 'city' });
  const visibility = useController({ control, name: 'isPublic' }).field;
  const city = cityControl.field.value as City | undefined;
  const { save, saving, error } = useNameClaim(
    (input: ProfileInput) => profiles.create(uid, input),
    setError,
  );

  return (
    <>
      <Card>
        <TrainerNameField
          control={control}
          name="trainerName"
          enterKeyHint="next"
          onSubmitEditing={() => setChoosingCity(!city)}
        />
        <ChoiceField
          label="City"
          icon="city-variant"
          value={city && cityLabel(city)}
          placeholder="Where you play"
          hint="Nearby trainers find you by it. No GPS, ever."
          error={cityControl.fieldState.error?.message}
          onPress={() => setChoosingCity(true)}
        />
        <TrainerLevelField control={control} name="trainerLevel" />
      </Card>
      <Card>
        <ToggleRow
          label="Public profile"
          hint={describeVisibility(visibility.value)}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      </Card>
      <Text variant="caption" className="px-1">
        {WORDING.disclaimer}
      </Text>
      <ErrorNotice error={error} />
      <Button label="Save profile" busy={saving} onPress={handleSubmit(save)} />
      <CitySheet
        visible={choosingCity}
        selectedId={city?.id}
        onPick={cityControl.field.onChange}
        onClose={() => setChoosingCity(false)}
      />
    </>
  );
}
