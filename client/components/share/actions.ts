import { setStringAsync } from 'expo-clipboard';

import { showError, showToast } from '@/components/ui/toast';
import { tick } from '@/lib/device/haptics';
import { openShareSheet } from '@/lib/device/shareText';

/** `what` names the text in the confirmation: "Link copied". */
export function copyText(what: string, text: string): void {
  tick();
  setStringAsync(text).then(
    (copied) => (copied ? showToast(`${what} copied`) : showToast("That couldn't be copied.", 'error')),
    showError,
  );
}

/** Where there is no share sheet, copying is the nearest thing. */
export function shareText(what: string, text: string): void {
  openShareSheet(text).then((opened) => opened || copyText(what, text), showError);
}
