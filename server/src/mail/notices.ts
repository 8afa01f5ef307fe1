import type { Letter } from './letter';
import type { LinkPurpose } from './tables';

/** A letter about the account. Its link is made when it is sent. */
export interface Notice extends Pick<Letter, 'subject' | 'intro' | 'outro'> {
  /** Without a purpose, the link opens the app. */
  link: { label: string; purpose?: LinkPurpose };
}

const link = { label: 'Open the app' };

export const confirmAddress: Notice = {
  subject: 'Confirm your e-mail address',
  intro: 'Tank summaries go only to an address that you have confirmed.',
  link: { label: 'Confirm address', purpose: 'confirm' },
  outro:
    "The link works for 7 days. If this account isn't yours, ignore this e-mail.",
};

export const resetPassword: Notice = {
  subject: 'Reset your password',
  intro: 'This link works once, within an hour. Your records are kept.',
  link: { label: 'Choose a new password', purpose: 'reset' },
  outro: "If you didn't ask for it, ignore this e-mail: nothing has changed.",
};

export const passwordChanged: Notice = {
  subject: 'Your password was changed',
  intro: 'Your other devices are signed out until you give them the new one.',
  link,
  outro: "If this wasn't you, choose “Forgot password?” on Sign in.",
};

export const addressChanged = (email: string): Notice => ({
  subject: 'Your e-mail address was changed',
  intro: `Your account now signs in as ${email}.`,
  link,
  outro: "If this wasn't you, tell whoever runs the server.",
});

export const deletionRequested = (wipeAt: number): Notice => ({
  subject: 'Your account will be wiped',
  intro: `You asked to delete your account. Its tanks, records and photos will be wiped for good on ${new Date(wipeAt).toUTCString()}.`,
  link,
  outro: 'To call this off, sign in before then and choose “Keep my account”.',
});

export const accountWiped: Notice = {
  subject: 'Your account has been wiped',
  intro: 'Its tanks, records and photos are gone from the server.',
  link,
  outro: 'This address is free for a new account.',
};
