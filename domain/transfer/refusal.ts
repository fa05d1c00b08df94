import { MAX_IMPORT_MEGABYTES } from '../limits';

/** A whole file cannot be imported. The message tells the player why, and what to do. */
export class ImportRefusal extends Error {
  override name = 'ImportRefusal';
}

export function refuseIfTooLarge(byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new ImportRefusal(
      `This file is over ${MAX_IMPORT_MEGABYTES} MB, more than any collection needs. Check that it is your CSV export.`,
    );
  }
}
