import type { ReactNode } from 'react';

import { ChooseFile } from '@/components/transfer/ChooseFile';
import { ImportFile } from '@/components/transfer/ImportFile';
import { useChosenCollection } from '@/components/transfer/useChosenCollection';
import type { RouteProps } from '@/constants/routes';

export function ImportScreen({ navigation }: RouteProps<'Import'>): ReactNode {
  const { choice, choose, discard } = useChosenCollection();

  switch (choice.step) {
    case 'choosing':
      return <ChooseFile refusal={choice.refusal} onChoose={choose} />;
    case 'reading':
      return <ChooseFile reading onChoose={choose} />;
    case 'read':
      return (
        <ImportFile
          file={choice.file}
          onChooseAnother={choose}
          onCancel={discard}
          onDone={() => navigation.popToTop()}
        />
      );
  }
}
