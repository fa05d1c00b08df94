import { withChoices, type ImportChoices, type ImportPlan } from '@sparedex/domain/transfer/plan';
import { formatCount } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StatRow } from '@/components/ui/Stat';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/Toggle';

import { PreviewRow } from './PreviewRow';
import { RowNotes } from './RowNotes';
import { SOURCES } from './sources';

interface SummaryProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

function Summary({ plan, choices, onChange }: SummaryProps): ReactNode {
  const { source, newRows, alreadyInCount, adjusted, leftOut } = plan;
  const hasNotes = newRows.some(({ fields }) => fields.note !== '');
  return (
    <>
      <StatRow
        stats={[
          { label: 'New', value: newRows.length, tone: 'tradeable' },
          { label: 'Already in', value: alreadyInCount, tone: 'brand' },
          { label: 'Left out', value: leftOut.length, tone: 'warning' },
        ]}
      />
      {newRows.length > 0 && (
        <Card>
          <Text variant="detail">{SOURCES[source].listing}</Text>
          <ToggleRow
            label="Mark all shiny"
            value={choices.markShiny}
            onChange={(markShiny) => onChange({ ...choices, markShiny })}
          />
          <ToggleRow
            label="List all that can be traded"
            hint={hasNotes ? "A listed creature's note is public too." : undefined}
            value={choices.listAll}
            onChange={(listAll) => onChange({ ...choices, listAll, listedByRow: {} })}
          />
        </Card>
      )}
      <RowNotes title="Left out" tone="warning" notes={leftOut} />
      <RowNotes title="Adjusted" tone="brand" notes={adjusted} />
      {newRows.length > 0 && <Section label="New" />}
    </>
  );
}

interface Props extends SummaryProps {
  /** Why the last attempt to save failed. */
  error: unknown;
  onImport: () => void;
  onCancel: () => void;
}

export function ImportPreview({ plan, choices, onChange, error, onImport, onCancel }: Props): ReactNode {
  const { source, newRows, alreadyInCount } = plan;
  return (
    <Screen
      title="Import"
      subtitle={`${SOURCES[source].title} · nothing saved yet`}
      scroll={false}
      footer={
        newRows.length > 0 && (
          <>
            <ErrorNotice error={error} />
            <ButtonRow>
              <Button kind="secondary" label="Cancel" className="grow" onPress={onCancel} />
              <Button label={`Import ${formatCount(newRows.length)}`} className="grow" onPress={onImport} />
            </ButtonRow>
          </>
        )
      }
    >
      <List
        header={<Summary plan={plan} choices={choices} onChange={onChange} />}
        items={newRows}
        keyOf={({ row }) => String(row)}
        renderItem={(item) => (
          <PreviewRow
            entry={withChoices(item, choices)}
            onList={(listed) =>
              onChange({ ...choices, listedByRow: { ...choices.listedByRow, [item.row]: listed } })
            }
          />
        )}
        empty={
          <EmptyState
            icon={alreadyInCount > 0 ? 'check-all' : 'file-alert-outline'}
            title="Nothing new to import"
            message={
              alreadyInCount > 0
                ? 'Every creature read from this file is already in your storage.'
                : 'Fix the rows above, then choose the file again.'
            }
          >
            <Button kind="secondary" label="Start over" onPress={onCancel} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
