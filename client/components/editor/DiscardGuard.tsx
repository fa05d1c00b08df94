import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode, type RefObject } from 'react';
import { useFormState } from 'react-hook-form';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before a back button or gesture throws a form's edits away, unless the editor is `done` with them. */
export function DiscardGuard({ done }: { done: RefObject<boolean> }): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const { isDirty } = useFormState();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => {
    if (done.current) return navigation.dispatch(data.action);
    // A phone shows only the focused screen's sheets.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setLeaving(data.action);
  });

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="They haven't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
