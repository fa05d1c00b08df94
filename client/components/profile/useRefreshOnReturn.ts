import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Reads a profile again whenever its screen, or the app, comes back: it may have been hidden or renamed since. */
export function useRefreshOnReturn(): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void =>
        void client.invalidateQueries({ queryKey: ['showcase'] }, { cancelRefetch: false });
      refresh();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
      return () => subscription.remove();
    }, [client]),
  );
}
