import type { ReactNode } from 'react';

import { CreatureEditor } from '@/components/editor/CreatureEditor';
import { Opened } from '@/components/editor/Opened';
import type { RouteProps } from '@/constants/routes';
import { useEntries } from '@/context/collection';

export function CreatureEditorScreen({ route }: RouteProps<'CreatureEditor'>): ReactNode {
  const { entryId, copyOf } = route.params ?? {};
  return (
    <Opened title="Edit creature" list={useEntries()} id={copyOf ?? entryId}>
      {(entry) => <CreatureEditor key={entry?.id} entry={entry} copying={copyOf !== undefined} />}
    </Opened>
  );
}
