/** As many writes as the Firestore SDK puts on the wire at once. */
const MOST_AT_ONCE = 10;
const QUICK_MS = 2000;

/**
 * Runs jobs side by side, and starts no more once one has answered false or failed. It begins with one and adds
 * another for each quick answer, so a weak signal is never given more than it can carry within the time limit.
 */
export async function inFlight<Job>(
  jobs: readonly Job[],
  clock: { now(): number },
  run: (job: Job) => Promise<boolean>,
): Promise<void> {
  const waiting = [...jobs].reverse();
  const failures: unknown[] = [];
  const lanes: Promise<void>[] = [];

  async function work(): Promise<void> {
    for (let job = waiting.pop(); job; job = waiting.pop()) {
      const startedAt = clock.now();
      const goOn = await run(job).catch((error: unknown) => void failures.push(error));
      if (!goOn) waiting.length = 0;
      else if (lanes.length < MOST_AT_ONCE && clock.now() - startedAt < QUICK_MS) lanes.push(work());
    }
  }

  lanes.push(work());
  for (const lane of lanes) await lane;
  if (failures.length > 0) throw failures[0];
}
