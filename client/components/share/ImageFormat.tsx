import { CARD_SIZE, cardLink } from '@sparedex/domain/links';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { FailedState, LoadingState } from '@/components/ui/States';
import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';
import { useSyncStatus } from '@/context/collection';
import { shareFile } from '@/lib/device/files';

import { PrivateNotice } from './PrivateNotice';

export function ImageFormat(): ReactNode {
  const { trainerName, isPublic } = useTrainer();
  const { showcase, links } = useServices();
  const url = cardLink(links.siteUrl, trainerName);
  // The server draws the image, so it is fetched again once the queued edits have arrived.
  const isSyncing = useSyncStatus().sending > 0;
  const {
    data: card,
    error,
    refetch,
  } = useQuery({
    queryKey: ['card', url, isSyncing],
    queryFn: () => showcase.card(url),
    enabled: isPublic,
    gcTime: 0,
  });
  const sharing = useMutation({
    mutationFn: (content: Uint8Array) =>
      shareFile({ name: `sparedex-${trainerName}.png`, mimeType: 'image/png', content }),
  });

  if (!isPublic) return <PrivateNotice />;
  if (error) return <FailedState error={error} onRetry={() => void refetch()} />;
  return (
    <>
      <View
        className="justify-center overflow-hidden rounded-2xl border border-edge bg-field"
        style={{ aspectRatio: CARD_SIZE.width / CARD_SIZE.height }}
      >
        {card ? (
          <Image
            source={{ uri: card.uri }}
            accessible
            aria-label="Your best offers and wishes"
            style={{ flex: 1 }}
          />
        ) : (
          <LoadingState label="Drawing" />
        )}
      </View>
      {isSyncing && <Notice icon="sync" message="Your latest changes will show once they have synced." />}
      <ErrorNotice error={sharing.error} />
      <Button
        icon="share-variant"
        label="Share image"
        disabled={!card}
        busy={sharing.isPending}
        onPress={() => card && sharing.mutate(card.png)}
      />
    </>
  );
}
