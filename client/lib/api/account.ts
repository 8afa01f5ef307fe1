import { userSchema } from '@reef/core/account/contract';
import {
  type SummaryFrequency,
  summaryPreviewSchema,
} from '@reef/core/mail/contract';
import { http } from './http';

export const requestPasswordReset = (email: string) =>
  http.post('/auth/forgot-password', { email }, { anonymous: true });

export const requestConfirmationLink = () =>
  http.post('/account/confirmation', {});

export const fetchSummaryPreview = async (frequency: SummaryFrequency) =>
  summaryPreviewSchema.parse(
    (await http.post('/summaries/preview', { frequency })).data,
  );

export const requestDeletion = async (password: string) =>
  userSchema.parse(
    (await http.delete('/account', { data: { password } })).data,
  );

export const cancelDeletion = async () =>
  userSchema.parse((await http.post('/account/keep', {})).data);
