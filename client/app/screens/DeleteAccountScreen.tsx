import { WORDING } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';

import { LastStep } from '@/components/account/LastStep';
import { ProofForm } from '@/components/account/ProofForm';
import { useProof } from '@/components/account/useProof';
import { Card, Divider, Section } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function DeleteAccountScreen(): ReactNode {
  const proof = useProof();
  return (
    <Screen title="Delete account" subtitle="This can't be undone">
      <Section label="What happens">
        <Card>
          <Text>
            Your profile, storage, wishlist and blocks are erased, and anyone can take your name. To keep a
            copy of your storage, export it from the Storage menu first.
          </Text>
          <Divider />
          <Text>
            Your open trades are cancelled. Other trainers keep your messages and past trades, under “
            {WORDING.deletedTrainer}”.
          </Text>
        </Card>
      </Section>
      {proof.given ? <LastStep proof={proof} /> : <ProofForm proof={proof} />}
    </Screen>
  );
}
