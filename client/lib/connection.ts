import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** How long the app waits for an answer before it says that the server cannot be reached. */
export const TIME_LIMIT_MS = 15_000;

/** Starts following the device's connection. Reachability stays off, because it would ping a third party. */
export function watchConnection(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
}

/** Reads the connection state again. iOS sends no network events to a suspended app. */
export function refreshConnection(): void {
  void NetInfo.refresh();
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onConnectionChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
