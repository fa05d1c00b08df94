import { yupResolver } from '@hookform/resolvers/yup';
import { CP, LEVEL } from '@sparedex/domain/limits';
import { searchFiltersSchema } from '@sparedex/domain/search/schema';
import type { SearchFilters } from '@sparedex/domain/search/types';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { MoveField } from '@/components/creatures/MoveField';
import { BoundsFields } from '@/components/ui/BoundsFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  visible: boolean;
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filters, onApply, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: yupResolver(searchFiltersSchema), values: filters });
  const { field: move } = useController({ control, name: 'moveId' });
  const apply = handleSubmit((chosen) => {
    onClose();
    onApply(chosen);
  });

  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={<Button label="Apply" onPress={apply} />}
    >
      {filters.list === 'wishlist' && (
        <Notice message="A wish matches unless its minimum is above the top of your range." />
      )}
      <BoundsFields control={control} name="level" label="Level" range={LEVEL} />
      <BoundsFields control={control} name="cp" label="CP" range={CP} />
      <MoveField value={move.value} onChange={move.onChange} />
    </Sheet>
  );
}
