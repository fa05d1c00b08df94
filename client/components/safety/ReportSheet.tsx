import { yupResolver } from '@hookform/resolvers/yup';
import { REPORT_REASONS, reportSchema, type Report } from '@sparedex/domain/safety/report';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormField, Labelled } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/context/app';

import type { NamedTrainer } from './blocks';

interface Props extends NamedTrainer {
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap outside it loses nothing that was typed. */
export function ReportSheet({ trainerId, trainerName, visible, onClose }: Props): ReactNode {
  const { safety } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { trainerId, details: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const sending = useMutation({
    mutationFn: (report: Report) => safety.report(report),
    onSuccess() {
      reset();
      onClose();
      showToast('Report sent. Thank you.');
    },
  });

  return (
    <Sheet visible={visible} title={`Report ${trainerName}`} onClose={onClose}>
      <Text>
        This goes to the people who run Sparedex, who may read your chat with this trainer. If anyone is in
        danger, call your local emergency number.
      </Text>
      <Labelled label="Reason" error={fieldState.error?.message}>
        <ChipRow>
          {Object.entries(REPORT_REASONS).map(([value, label]) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={reason.value === value}
              onPress={() => reason.onChange(value)}
            />
          ))}
        </ChipRow>
      </Labelled>
      <FormField
        control={control}
        name="details"
        label="What happened? (optional)"
        multiline
        numberOfLines={3}
        textAlignVertical="top"
      />
      <ErrorNotice error={sending.error} />
      <Button
        label="Send report"
        busy={sending.isPending}
        onPress={handleSubmit((report) => sending.mutate(report))}
      />
    </Sheet>
  );
}
