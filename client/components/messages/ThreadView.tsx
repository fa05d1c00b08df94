import { useNavigation } from '@react-navigation/native';
import { isDeletedName } from '@sparedex/domain/messages/conversation';
import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrainerMenu } from '@/components/safety/TrainerMenu';
import { RelatedTrade } from '@/components/trades/RelatedTrade';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/States';
import type { Navigation } from '@/constants/routes';
import { useTrainerById } from '@/context/trainers';
import { useOnline } from '@/lib/connection';

import { MessageList } from './MessageList';
import { OfflineNotice } from './OfflineNotice';
import { ThreadFooter } from './ThreadFooter';
import { useThread } from './useThread';

export function NoThread(): ReactNode {
  return (
    <Screen title="Chat">
      <EmptyState icon="account-off-outline" tone="neutral" title={WORDING.profileUnavailable} />
    </Screen>
  );
}

export function ThreadView({ trainerId }: { trainerId: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const online = useOnline();
  const thread = useThread(trainerId);
  const profile = useTrainerById(trainerId);
  const trainerName = thread.chat?.trainerName ?? profile.data?.trainerName;

  function retry(): void {
    thread.retry();
    void profile.refetch();
  }

  if (trainerName === undefined) {
    if (thread.chat === null && profile.data === null) return <NoThread />;
    const error = thread.error ?? profile.error;
    return (
      <Screen title="Chat">{error ? <FailedState error={error} onRetry={retry} /> : <LoadingState />}</Screen>
    );
  }

  const trainer = { trainerId, trainerName };
  const viewProfile = (): void => navigation.navigate('Profile', { name: trainerName });
  return (
    <Screen
      title={trainerName}
      scroll={false}
      actions={
        !isDeletedName(trainerName) && (
          <TrainerMenu
            {...trainer}
            label="Chat options"
            leading={[{ icon: 'account-outline', label: 'View profile', onPress: viewProfile }]}
          />
        )
      }
      footer={<ThreadFooter {...trainer} />}
    >
      <View className="gap-2 px-4 pb-2">
        {online ? <ErrorNotice error={thread.error} onRetry={retry} /> : <OfflineNotice />}
        <RelatedTrade trainerId={trainerId} />
      </View>
      <MessageList thread={thread} trainerName={trainerName} />
    </Screen>
  );
}
