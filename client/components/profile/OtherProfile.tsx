import { useNavigation } from '@react-navigation/native';
import type { Trainer } from '@sparedex/domain/profile/types';
import { PROFILE_WORDING, updatedLabel } from '@sparedex/domain/showcase/describe';
import { WORDING } from '@sparedex/domain/wording';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { TrainerMenu } from '@/components/safety/TrainerMenu';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, FailedState, LoadingState } from '@/components/ui/States';
import type { Navigation } from '@/constants/routes';
import { useServices, useSession } from '@/context/app';
import { isRefusal } from '@/lib/serviceError';

import { ALL_OFFERS, ListingGrid } from './ListingGrid';
import { TrainerCard } from './TrainerCard';
import { useListings } from './useListings';
import { useRefreshOnReturn } from './useRefreshOnReturn';

const TITLE = 'Trainer';

function Unavailable(): ReactNode {
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="account-off-outline"
        title={WORDING.profileUnavailable}
        message={PROFILE_WORDING.whyUnavailable}
      />
    </Screen>
  );
}

function Showcase({ trainer }: { trainer: Trainer }): ReactNode {
  const { id: trainerId, trainerName } = trainer;
  const navigation = useNavigation<Navigation>();
  const signedIn = useSession().phase === 'trainer';
  const { showcase } = useServices();
  const [filter, setFilter] = useState(ALL_OFFERS);
  const listings = useListings(trainerId, filter);
  const {
    data: summary,
    error,
    refetch,
  } = useQuery({
    queryKey: ['showcase', 'summary', trainerId],
    queryFn: () => showcase.summary(trainerId),
    gcTime: 0,
  });

  function contact(route: 'Thread' | 'Negotiation'): void {
    if (signedIn) navigation.navigate(route, { trainerId });
    else navigation.push('SignIn', { profile: trainerName });
  }

  function retry(): void {
    if (error) void refetch();
    if (listings.error) listings.retry();
  }

  // The trainer hid after this screen opened.
  if (isRefusal(listings.error)) return <Unavailable />;
  return (
    <Screen
      title={TITLE}
      subtitle={summary?.updatedAt ? updatedLabel(summary.updatedAt) : undefined}
      actions={signedIn && <TrainerMenu trainerId={trainerId} trainerName={trainerName} />}
      scroll={false}
    >
      <ListingGrid listings={{ ...listings, retry }} filter={filter} onFilter={setFilter} marked={signedIn}>
        <TrainerCard trainer={trainer} counts={summary}>
          <Button
            kind="secondary"
            icon="message"
            label="Message"
            className="grow"
            onPress={() => contact('Thread')}
          />
          <Button label="Start Negotiation" className="grow" onPress={() => contact('Negotiation')} />
        </TrainerCard>
        {!listings.error && <ErrorNotice error={error} onRetry={retry} />}
      </ListingGrid>
    </Screen>
  );
}

/** Someone else's profile, for a visitor or a trainer. Nothing of it is kept once its screen closes. */
export function OtherProfile({ name }: { name: string }): ReactNode {
  const { profiles } = useServices();
  const {
    data: trainer,
    error,
    refetch,
  } = useQuery({
    queryKey: ['showcase', 'trainer', name],
    queryFn: () => profiles.byName(name),
    gcTime: 0,
  });
  useRefreshOnReturn();

  if (trainer) return <Showcase key={trainer.id} trainer={trainer} />;
  if (trainer === null) return <Unavailable />;
  return (
    <Screen title={TITLE}>
      {error ? <FailedState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Screen>
  );
}
