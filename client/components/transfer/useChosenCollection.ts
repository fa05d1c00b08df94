import { readCollectionFile } from '@sparedex/domain/transfer/readFile';
import { ImportRefusal, refuseIfTooLarge } from '@sparedex/domain/transfer/refusal';
import type { CollectionFile } from '@sparedex/domain/transfer/types';
import { useState } from 'react';

import { chooseFile } from '@/lib/device/files';

type Choice =
  { step: 'choosing'; refusal?: string } | { step: 'reading' } | { step: 'read'; file: CollectionFile };

const UNOPENED = "Couldn't open that file. Save a copy on this device, and choose the copy.";

/** Takes the trainer from the file picker to a file's rows, or to the reason why there are none. */
export function useChosenCollection(): { choice: Choice; choose: () => void; discard: () => void } {
  const [choice, setChoice] = useState<Choice>({ step: 'choosing' });

  async function chooseAndRead(): Promise<void> {
    const chosen = await chooseFile();
    if (!chosen) return;
    refuseIfTooLarge(chosen.size);
    setChoice({ step: 'reading' });
    setChoice({ step: 'read', file: readCollectionFile(await chosen.read()) });
  }

  function choose(): void {
    chooseAndRead().catch((error: unknown) =>
      setChoice({ step: 'choosing', refusal: error instanceof ImportRefusal ? error.message : UNOPENED }),
    );
  }

  return { choice, choose, discard: () => setChoice({ step: 'choosing' }) };
}
