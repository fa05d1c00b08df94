import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

/** A failure that its message explains in full, so that no stack trace is printed. */
export class SetupError extends Error {}

const cleanups: (() => unknown)[] = [];
let ending: Promise<never> | undefined;

/** Runs when the command ends, however it does, latest first. */
export function onEnd(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

function end(code: number): Promise<never> {
  ending ??= (async (): Promise<never> => {
    while (cleanups.length > 0) await cleanups.pop()?.();
    process.exit(code);
  })();
  return ending;
}

/** Runs a command that resolves to its exit code, and leaves nothing running behind it. */
export function runCommand(command: () => Promise<number>, codeWhenInterrupted: number = 130): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void end(codeWhenInterrupted));
  // A closed terminal must not cut the cleanup short.
  process.stdout.on('error', () => undefined);
  void command().then(end, (error: unknown) => {
    if (!ending) console.error(error instanceof SetupError ? error.message : error);
    return end(1);
  });
}

/** A child's exit code. The child is interrupted, and waited for, if the command ends first. */
export function supervise(child: ChildProcess): Promise<number> {
  const exit = new Promise<number>((resolve) => {
    child.once('exit', (code) => resolve(code ?? 1));
    child.once('error', () => resolve(1));
  });
  onEnd(() => {
    child.kill('SIGINT');
    return exit;
  });
  return exit;
}

/** Waits until a child is ready, and says whether it got there before it exited. */
export async function becomesReady(
  child: ChildProcess,
  isReady: () => boolean | Promise<boolean>,
): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    if (await isReady()) return true;
    await sleep(200);
  }
  return false;
}
