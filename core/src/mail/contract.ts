import * as z from 'zod';
import { emailSchema } from '../account/contract';

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const summaryFrequencySchema = z.enum(['weekly', 'monthly']);

const sectionSchema = z.object({
  heading: z.string(),
  lines: z.array(
    z.object({
      title: z.string(),
      detail: z.string(),
      urgent: z.boolean().optional(),
    }),
  ),
});

/** The answer to `POST /summaries/preview`, with a section for each tank. */
export const summaryPreviewSchema = z.object({
  subject: z.string(),
  sections: z.array(sectionSchema),
  text: z.string(),
  html: z.string(),
});

export type SummaryFrequency = z.output<typeof summaryFrequencySchema>;
export type MailSection = z.output<typeof sectionSchema>;
