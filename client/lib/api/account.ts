import {
  type EmailChange,
  type PasswordChange,
  userSchema,
} from '@reef/core/account/contract';
import {
  type SummaryFrequency,
  summaryPreviewSchema,
} from '@reef/core/mail/contract';
import { http } from './http';
import { requireServerAddress } from './serverAddress';

export async function requestPasswordReset(email: string) {
  requireServerAddress();
  await http.post('/auth/forgot-password', { email }, { anonymous: true });
}

export const postPasswordChange = (change: PasswordChange) =>
  http.post('/account/password', change);

export const postEmailChange = async (change: EmailChange) =>
  userSchema.parse((await http.post('/account/email', change)).data);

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
