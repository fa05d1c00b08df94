import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The chosen rows' ids, or null when the list is not choosing. */
export type Selection = ReadonlySet<string> | null;

export function withToggled(selection: Selection, id: string): Selection {
  const next = new Set(selection);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** A selection that Android's back button ends. */
export function useSelection(): [Selection, Dispatch<SetStateAction<Selection>>] {
  const [selection, setSelection] = useState<Selection>(null);
  const choosing = selection !== null;

  useFocusEffect(
    useCallback(() => {
      if (!choosing || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [choosing]),
  );
  return [selection, setSelection];
}
