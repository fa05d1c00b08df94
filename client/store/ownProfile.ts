import type { Profile, Trainer } from '@sparedex/domain/profile/types';
import { array, boolean, number, object, string } from 'yup';

import type { AccountScope } from './accountScope';
import { createSavedStore } from './savedStore';

export const citySchema = object({
  id: number().required(),
  name: string().required(),
  region: string().defined(),
  country: string().defined(),
  countryCode: string().defined(),
});

const savedSchema = object({
  trainer: object({
    id: string().required(),
    trainerName: string().required(),
    cityId: number().required(),
    trainerLevel: number().nullable().defined(),
    isPublic: boolean().required(),
    formerNames: array(string().required()).required(),
    city: citySchema.required(),
  })
    .nullable()
    .defined(),
});

const RETRY_MS = 3000;

/** Reports the account's profile from the device at once, if it has one, and from the server whenever it can. */
export async function followOwnProfile(
  { uid, services, storage, signal }: Omit<AccountScope, 'trainer'>,
  report: (trainer: Trainer | null) => void,
): Promise<void> {
  const saved = createSavedStore<{ trainer: Trainer | null }>(storage, {
    name: 'profile',
    version: 1,
    schema: savedSchema,
    initial: { trainer: null },
  });
  let latest: Profile | null = null;
  let stop: (() => void) | undefined;

  async function receive(profile: Profile | null): Promise<void> {
    latest = profile;
    const knownCity = saved.getState().trainer?.city;
    const trainer = profile && {
      ...profile,
      id: uid,
      city: knownCity?.id === profile.cityId ? knownCity : await services.profiles.city(profile.cityId),
    };
    if (latest !== profile || signal.aborted) return;
    saved.setState({ trainer });
    report(trainer);
  }

  function listen(): void {
    stop?.();
    if (signal.aborted) return;
    const retry = (): void => void setTimeout(listen, RETRY_MS);
    stop = services.profiles.watchOwn(uid, {
      next: (profile) => void receive(profile).catch(retry),
      error: retry,
    });
  }

  await saved.loaded;
  const { trainer } = saved.getState();
  if (trainer && !signal.aborted) report(trainer);
  signal.addEventListener('abort', () => stop?.());
  listen();
}
