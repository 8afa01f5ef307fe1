import * as z from 'zod';
import {
  summaryFrequencySchema,
  summaryPreviewSchema,
} from '@reef/core/mail/contract';
import { SETTINGS_ID } from '@reef/core/records/settings';
import { readSettings } from '../../accounts/user';
import type { Api, Context } from '../../app/context';
import { html } from '../../pages/html';
import { writeRecords } from '../../records/write';
import { renderLetter } from '../letter';
import { type LinkPage, serveLinkPage } from '../links';
import { composeSummary } from './compose';

const unsubscribePage: LinkPage = {
  purpose: 'unsubscribe',
  title: 'Stop tank summaries',
  button: 'Unsubscribe',
  doneTitle: 'Summaries are off',
  instead: 'You can turn summaries off in Settings.',
  form: ({ email }) => html`<div>No more summaries will go to ${email}.</div>`,
  done: 'You can turn them on again in Settings.',
  async submit(transaction) {
    const { account } = transaction;
    const settings = await readSettings(transaction, account);
    await writeRecords(transaction, account, [
      {
        kind: 'settings',
        id: SETTINGS_ID,
        data: { ...settings, summaryFrequency: 'off' },
      },
    ]);
  },
};

export function summaryRoutes(api: Api, context: Context) {
  serveLinkPage(api, context, unsubscribePage);
  api.post(
    '/summaries/preview',
    {
      schema: {
        summary: 'Compose the summary e-mail without sending it',
        body: z
          .object({ frequency: summaryFrequencySchema.optional() })
          .nullish(),
        response: { 200: summaryPreviewSchema },
      },
    },
    async ({ account, body }) => {
      const settings = await readSettings(context, account);
      const chosen = body?.frequency ?? settings.summaryFrequency;
      const frequency = chosen === 'off' ? 'weekly' : chosen;
      const summary = await composeSummary(
        context,
        account,
        settings,
        frequency,
      );
      return { sections: summary.sections, ...renderLetter(summary) };
    },
  );
}
