import { useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconButton } from './IconButton';
import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet } from './Sheet';

/** A round "more" button, and the sheet of actions that it opens. */
export function MenuSheet({ label, items }: { label: string; items: MenuItem[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = useRef<MenuItem>(null);

  function choose(item: MenuItem): void {
    setOpen(false);
    // iOS presents nothing new, be it a dialog or its share sheet, until this sheet has gone.
    if (Platform.OS === 'ios') chosen.current = item;
    else item.onPress();
  }

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)} onDismiss={runChosen}>
        {items.map((item) => (
          <MenuRow key={item.label} {...item} onPress={() => choose(item)} />
        ))}
      </Sheet>
    </>
  );
}
