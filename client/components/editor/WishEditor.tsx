import { wishSchema, type WishInput } from '@sparedex/domain/creatures/schema';
import type { Wish } from '@sparedex/domain/creatures/types';
import { CP, LEVEL } from '@sparedex/domain/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { wishRemoval } from '@/components/storage/removal';
import { Card, Section } from '@/components/ui/Card';
import { useWish, useWishActions } from '@/context/collection';

import { Editor } from './Editor';
import { MovesField } from './MovesField';
import { NumberSlider } from './NumberSlider';
import { ShinyChip } from './ShinyChip';
import { SpeciesField } from './SpeciesField';
import { wishFields, wishValues, type SharedValues } from './values';

export function WishEditor({ wish }: { wish: Wish | undefined }): ReactNode {
  const actions = useWishActions();
  const stored = useWish(wish?.id);
  return (
    <Editor<SharedValues, WishInput>
      title={wish ? 'Edit wish' : 'Add wish'}
      subtitle="Only the species is needed"
      schema={wishSchema}
      values={wishValues(wish)}
      nextValues={wish ? undefined : wishValues()}
      onSave={(input) =>
        stored ? actions.update([stored.id], wishFields(input)) : actions.add([wishFields(input)])
      }
      removal={wish && { ...wishRemoval(wish), onConfirm: () => actions.remove([wish.id]) }}
    >
      <SpeciesField />
      <View className="flex-row">
        <ShinyChip label="Must be shiny" />
      </View>
      <Section label="Power" aside="Leave empty for any">
        <Card>
          <NumberSlider name="cp" label="Minimum CP" range={CP} placeholder="Any" />
          <NumberSlider name="level" label="Minimum level" range={LEVEL} placeholder="Any" />
        </Card>
      </Section>
      <MovesField label="Wanted moves" />
    </Editor>
  );
}
