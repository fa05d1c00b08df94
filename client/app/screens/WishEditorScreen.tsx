import type { ReactNode } from 'react';

import { Opened } from '@/components/editor/Opened';
import { WishEditor } from '@/components/editor/WishEditor';
import type { RouteProps } from '@/constants/routes';
import { useWishes } from '@/context/collection';

export function WishEditorScreen({ route }: RouteProps<'WishEditor'>): ReactNode {
  return (
    <Opened title="Edit wish" list={useWishes()} id={route.params?.wishId}>
      {(wish) => <WishEditor key={wish?.id} wish={wish} />}
    </Opened>
  );
}
