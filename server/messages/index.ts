import { defineInt } from 'firebase-functions/params';

import { serve } from '../shared/callable';
import { markRead } from './markRead';
import { send } from './send';

const minInstances = defineInt('MIN_INSTANCES', {
  default: 0,
  description:
    'Instances of sendMessage to keep warm. Each costs money while idle; with none, the first message after a quiet spell is slow.',
});

export const sendMessage = serve(send, { minInstances });
export const markThreadRead = serve(markRead);
