import { yupResolver } from '@hookform/resolvers/yup';
import { profileSchema } from '@sparedex/domain/profile/schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { TrainerLevelField } from '@/components/setup/fields';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useTrainer } from '@/context/account';

import { useProfileUpdate } from './useProfileUpdate';

const schema = profileSchema.pick(['trainerLevel']);

export function LevelSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { trainerLevel } = useTrainer();
  const update = useProfileUpdate();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { trainerLevel },
  });
  const submit = handleSubmit((change) => update.mutate(change, { onSuccess: onClose }));
  return (
    <Sheet visible title="Change your level" onClose={onClose}>
      <TrainerLevelField
        autoFocus
        selectTextOnFocus
        control={control}
        name="trainerLevel"
        hint="Leave it blank to show none."
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={update.error} />
      <Button label="Save level" busy={update.isPending} onPress={submit} />
    </Sheet>
  );
}
