import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { explain } from '@/lib/serviceError';

import { Notice } from './Notice';

const LOOKS = {
  success: { tone: 'tradeable', icon: 'check-circle-outline' },
  info: { tone: 'warning', icon: 'information-outline' },
  error: { tone: 'error', icon: 'alert-circle-outline' },
} as const;
type Kind = keyof typeof LOOKS;

function draw({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible || !text1) return null;
  return (
    <View className="pointer-events-none w-[92%] max-w-[480px] rounded-2xl bg-page">
      <Notice message={text1} {...LOOKS[type as Kind]} />
    </View>
  );
}

const CONFIG: ToastConfig = { success: draw, info: draw, error: draw };

/** Where toasts appear. A sheet covers the root's, so it holds one of its own. */
export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 12} swipeable={false} />;
}

export function showToast(message: string, kind: Kind = 'success'): void {
  // A sheet that closes with this action would take the toast with it.
  setTimeout(
    () => Toast.show({ type: kind, text1: message, visibilityTime: kind === 'success' ? 2500 : 5000 }),
    50,
  );
}

export function showError(error: unknown): void {
  showToast(explain(error), 'error');
}
