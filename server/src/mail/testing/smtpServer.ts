import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtpServer() {
  const received = [];
  /** Set `connection` or `message` to the SMTP code that should refuse it. */
  const refusals = {};
  const refusal = (responseCode) =>
    responseCode && Object.assign(new Error('Refused'), { responseCode });

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(refusal(refusals.connection)),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      if (!refusals.message) received.push(mail);
      done(refusal(refusals.message));
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    refusals,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Reef <reef@example.com>',
    },
    mailTo: (email, subject = /./) =>
      received.filter(
        (mail) => mail.to.text === email && subject.test(mail.subject),
      ),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** The path and query of the e-mail's link. */
export const linkIn = (mail) => /\/mail\/\S+/.exec(mail.text)[0];
