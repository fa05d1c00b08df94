import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { speciesById } from '@sparedex/domain/catalog';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type Resolver } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { Button, ButtonRow } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';

import { DiscardGuard } from './DiscardGuard';
import type { SharedValues } from './values';

interface Props<Values, Input> {
  title: string;
  subtitle: string;
  schema: AnyObjectSchema;
  values: DefaultValues<Values>;
  /** What "Save and add another" starts from. Only a new item offers it. */
  nextValues?: Values;
  onSave: (input: Input) => Promise<void>;
  removal?: { title: string; message: string; onConfirm: () => Promise<void> };
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame that the creature and wish editors share: the form, saving, deleting and leaving. */
export function Editor<Values extends SharedValues, Input extends { speciesId: number }>(
  props: Props<Values, Input>,
): ReactNode {
  const { title, subtitle, schema, values, nextValues, onSave, removal, actions, children } = props;
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Input>({
    resolver: yupResolver(schema) as Resolver<Values, unknown, Input>,
    defaultValues: values,
  });
  const [added, setAdded] = useState(0);
  const [removing, setRemoving] = useState(false);
  const done = useRef(false);

  function leave(): void {
    done.current = true;
    navigation.goBack();
  }

  async function saveAndContinue(input: Input, next: Values | undefined): Promise<void> {
    if (done.current) return;
    await onSave(input);
    if (!next) return leave();
    showToast(`${speciesById(input.speciesId).name} saved`);
    form.reset(next);
    setAdded(added + 1);
  }

  const save = useMutation({
    mutationFn: (next: Values | undefined) => form.handleSubmit((input) => saveAndContinue(input, next))(),
  });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <ButtonRow>
        {nextValues && (
          <Button
            kind="secondary"
            label="Save and add another"
            disabled={save.isPending}
            onPress={() => save.mutate(nextValues)}
            className="grow"
          />
        )}
        <Button
          label="Save"
          disabled={save.isPending}
          onPress={() => save.mutate(undefined)}
          className="grow-[4]"
        />
      </ButtonRow>
    </>
  );
  const controls = (
    <>
      {actions}
      {removal && <IconButton icon="trash-can-outline" label="Delete" onPress={() => setRemoving(true)} />}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen key={added} title={title} subtitle={subtitle} actions={controls} footer={footer}>
        {children}
      </Screen>
      <DiscardGuard done={done} />
      {removal && removing && (
        <ConfirmSheet
          {...removal}
          confirmLabel="Delete"
          onConfirm={() => removal.onConfirm().then(leave)}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormProvider>
  );
}
