import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_FORMER_NAMES } from '@sparedex/domain/limits';
import { planRename } from '@sparedex/domain/profile/rename';
import { profileSchema } from '@sparedex/domain/profile/schema';
import type { Profile } from '@sparedex/domain/profile/types';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { TrainerNameField } from '@/components/setup/fields';
import { useNameClaim } from '@/components/setup/useNameClaim';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { ToggleRow } from '@/components/ui/Toggle';
import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';

const schema = profileSchema.pick(['trainerName']);

function describeOldLinks(profile: Profile, newName: string, keep: boolean): string {
  if (!keep) return `Links to ${profile.trainerName} stop leading to you, and anyone can take that name.`;
  const kept = `${profile.trainerName} stays yours, and its links lead to your new name.`;
  const [oldest] = planRename(profile, newName, true).release;
  return oldest ? `${kept} You keep your last ${MAX_FORMER_NAMES} names, so ${oldest} is released.` : kept;
}

export function RenameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { profiles } = useServices();
  const trainer = useTrainer();
  const [keepOldLinks, setKeepOldLinks] = useState(true);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { trainerName: trainer.trainerName },
  });
  const typed = useWatch({ control, name: 'trainerName' }).trim();
  const { save, saving, error } = useNameClaim(async ({ trainerName }: { trainerName: string }) => {
    await profiles.rename(trainer.id, trainerName, keepOldLinks);
    onClose();
    showToast(`You are now ${trainerName}`);
  }, setError);
  const submit = handleSubmit((input) =>
    input.trainerName === trainer.trainerName ? onClose() : save(input),
  );
  // Links ignore letter case.
  const changesOnlyCase =
    typed !== trainer.trainerName && typed.toLowerCase() === trainer.trainerName.toLowerCase();

  return (
    <Sheet visible title="Change your name" onClose={onClose}>
      <TrainerNameField autoFocus control={control} name="trainerName" enterKeyHint="done" />
      {!changesOnlyCase && (
        <Card>
          <ToggleRow
            label="Keep old links working"
            hint={describeOldLinks(trainer, typed, keepOldLinks)}
            value={keepOldLinks}
            onChange={setKeepOldLinks}
          />
        </Card>
      )}
      <ErrorNotice error={error} />
      <Button label="Save name" busy={saving} onPress={submit} />
    </Sheet>
  );
}
