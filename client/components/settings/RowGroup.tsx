import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD, Divider, Section } from '@/components/ui/Card';

/** A labelled card of rows with a line between each two. */
export function RowGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Section label={label}>
      <View className={`${CARD} gap-1.5 px-4 py-2`}>
        {Children.map(children, (row, position) => (
          <>
            {position > 0 && <Divider />}
            {row}
          </>
        ))}
      </View>
    </Section>
  );
}
