import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import ipaddr from 'ipaddr.js';
import { createTransport, type SendMailOptions } from 'nodemailer';
import * as z from 'zod';
import type { Account, Context } from '../app/context';
import { OperatorError } from '../app/operatorError';
import { perServer } from '../app/perServer';
import { parseEnv } from '../config/env';
import { HttpError } from '../http/errors';
import { type Letter, renderLetter } from './letter';

interface Mailer {
  /** Rejects when nothing could be sent just now. */
  check(): Promise<unknown>;
  send(message: SendMailOptions): Promise<unknown>;
}

const SETTINGS = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Must hold an e-mail address').optional(),
};

function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    },
    { from },
  );
  return {
    check: () => transport.verify(),
    send: (message) => transport.sendMail(message),
  };
}

function fileMailer(folder: string): Mailer {
  const transport = createTransport(
    { streamTransport: true },
    { from: 'reef@example.com' },
  );
  return {
    check: async () => {},
    async send(message) {
      const path = join(folder, `${randomUUID()}.eml`);
      await mkdir(folder, { recursive: true });
      await writeFile(path, (await transport.sendMail(message)).message);
      console.log(`Demo: wrote "${message.subject}" to ${path}`);
    },
  };
}

/** Undefined where no mail is set up. */
export const mailerOf = perServer(({ config }) => {
  if (config.demo) return fileMailer(join(config.dataDir, 'mail'));
  const { SMTP_URL, MAIL_FROM } = parseEnv(SETTINGS, config.env);
  if (!SMTP_URL) return undefined;
  if (!MAIL_FROM) throw new OperatorError('MAIL_FROM: Needed with SMTP_URL');
  return smtpMailer(SMTP_URL, MAIL_FROM);
});

/** Links made from a listening address open on the server's own machine only. */
export function checkLinkAddress({ config, log }: Context) {
  if (config.demo || !mailerOf({ config }) || config.env.PUBLIC_URL) return;
  const { host } = config;
  const isLoopback =
    host === 'localhost' ||
    (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
  if (!isLoopback || config.env.TRUST_PROXY) {
    throw new OperatorError(
      'PUBLIC_URL: Needed with SMTP_URL, as the address that links in e-mails start with',
    );
  }
  log.warn(
    'PUBLIC_URL is not set, so links in e-mails open on this machine only',
  );
}

export function requireMailer(context: Context) {
  const mailer = mailerOf(context);
  if (mailer) return mailer;
  throw new HttpError(
    409,
    'mail_not_set_up',
    "This server doesn't send e-mail. Ask whoever runs it",
  );
}

export const sendLetter = (
  context: Context,
  { email }: Pick<Account, 'email'>,
  letter: Letter,
) =>
  requireMailer(context).send({
    to: email,
    ...renderLetter(letter),
    ...(letter.unsubscribeUrl && {
      list: { unsubscribe: letter.unsubscribeUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    }),
  });

const underWay = perServer(() => new Set<Promise<unknown>>());

/** For mail that a request must not wait for. */
export function inBackground(context: Context, sending: Promise<unknown>) {
  const tracked = sending
    .catch((err: unknown) =>
      context.log.error({ err }, 'An e-mail was not sent'),
    )
    .finally(() => underWay(context).delete(tracked));
  underWay(context).add(tracked);
}

export async function finishSending(context: Context) {
  // One piece of work may start another.
  while (underWay(context).size > 0) await Promise.all(underWay(context));
}
