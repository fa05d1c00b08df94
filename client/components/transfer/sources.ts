import type { FileSource } from '@sparedex/domain/transfer/types';

import type { IconName } from '@/components/ui/Icon';

interface Source {
  title: string;
  icon: IconName;
  howToGet: string;
  /** What becomes public, said above the switches. */
  listing: string;
}

const SCANNER_LISTING =
  'Scanners do not record shiny or traded, so these stay off your profile until you list them.';

export const SOURCES: Record<FileSource, Source> = {
  genie: {
    title: 'Poke Genie export',
    icon: 'line-scan',
    howToGet: 'Export your scan history as a CSV file.',
    listing: SCANNER_LISTING,
  },
  calcy: {
    title: 'Calcy IV export',
    icon: 'calculator-variant-outline',
    howToGet: 'Export your history to a file.',
    listing: SCANNER_LISTING,
  },
  spreadsheet: {
    title: 'Your spreadsheet',
    icon: 'table',
    howToGet:
      'Save it as CSV UTF-8. It needs Name and CP columns, and may have Level, Shiny, Fast move and Charged move.',
    listing: 'These stay off your profile until you list them.',
  },
  sparedex: {
    title: 'Sparedex export',
    icon: 'archive-outline',
    howToGet: 'A file exported from Storage, with its notes and listings.',
    listing: 'Creatures that were tradeable in the export go on your profile again.',
  },
};
