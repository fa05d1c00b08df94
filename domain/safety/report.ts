import { object, string, type InferType } from 'yup';

import { idSchema } from '../ids';
import { MAX_REPORT_LENGTH } from '../limits';

export const REPORT_REASONS = {
  harassment: 'Harassment',
  scam: 'Scam or selling',
  spam: 'Spam',
  offensive: 'Offensive name or note',
  danger: 'Someone is at risk',
  other: 'Something else',
} as const;
type ReportReason = keyof typeof REPORT_REASONS;

const CHOOSE_REASON = 'Choose a reason';

export const reportSchema = object({
  trainerId: idSchema,
  reason: string()
    .required(CHOOSE_REASON)
    .oneOf(Object.keys(REPORT_REASONS) as ReportReason[], CHOOSE_REASON),
  details: string().defined().max(MAX_REPORT_LENGTH, `Use at most ${MAX_REPORT_LENGTH} characters`),
});
export type Report = InferType<typeof reportSchema>;
