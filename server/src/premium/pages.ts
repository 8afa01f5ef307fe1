import { PREMIUM_PAGES } from '@reef/core/premium/contract';
import { ALWAYS_FREE, PREMIUM_FEATURES } from '@reef/core/premium/features';
import type { Api } from '../app/context';
import { html } from '../pages/html';
import { sendPage } from '../pages/page';

const sections = (...entries: [heading: string, text: string][]) =>
  html`${entries.map(
    ([heading, text]) =>
      html`<h2>${heading}</h2>
        <p>${text}</p>`,
  )}`;

const FEATURE_NAMES = Object.values(PREMIUM_FEATURES).map(({ name }) => name);

const TERMS = sections(
  [
    'One payment',
    'Premium is a single purchase. It does not expire or renew, and there is no subscription to cancel. The app store shows the price and takes the payment under its own terms; this server never sees your card.',
  ],
  ['What it unlocks', `${FEATURE_NAMES.join(', ')}.`],
  ['What stays free', ALWAYS_FREE],
  [
    'One account',
    'A purchase belongs to the account that was signed in when it was made, and works on every phone and browser where that account signs in. Once the account is deleted, the purchase can be restored to a new one.',
  ],
  [
    'Refunds',
    'The app store decides on refunds. A refund ends Premium. Everything that you made with it stays readable.',
  ],
  [
    'Your data',
    'There is no advertising, and your records are not sold. Of a purchase, this server keeps the store, the date, whether it was refunded and a fingerprint of its number.',
  ],
);

const HELP = sections(
  [
    'I paid, but Premium is still locked',
    "Don't buy again. Open the app with a connection and it sends the receipt by itself. You can also choose Restore purchase in Settings.",
  ],
  [
    'I have a new phone, or want Premium on the web',
    'Sign in with the same e-mail address. Premium comes with the account.',
  ],
  [
    'It says “Waiting for approval”',
    'The store is waiting for a family organiser or for your bank. You can close the app: Premium unlocks once the payment goes through. The store does not report a request that was turned down, so choose Ask again if yours was.',
  ],
  [
    'It says “Owned by another account”',
    'Your store account bought Premium while a different e-mail address was signed in to the app. Sign in with that address.',
  ],
  [
    'I use Android or a browser',
    "Premium can't be bought there. Buy it in the iPhone or iPad app, signed in with the same e-mail address, and it unlocks everywhere.",
  ],
  [
    'It says “Not sold on this server”',
    'Whoever runs this server has not set up purchases. They can give Premium themselves.',
  ],
  [
    'It says “Store unavailable” or “Server trouble”',
    'The App Store or this server is not answering as it should. Try again later. A purchase that you have made is safe.',
  ],
  [
    'It says “Receipt not accepted”',
    "The server could not confirm the store's receipt. Tell whoever runs it. The store keeps your purchase, and it counts as soon as the server accepts it.",
  ],
  [
    'I want a refund',
    'Ask the store that you bought from, through its purchase history.',
  ],
);

export function pageRoutes(api: Api) {
  for (const [url, title, content] of [
    [PREMIUM_PAGES.terms, 'Premium terms', TERMS],
    [PREMIUM_PAGES.help, 'Premium help', HELP],
  ] as const) {
    api.get(
      url,
      { config: { public: true }, schema: { summary: `${title}, as a page` } },
      (_request, reply) => sendPage(reply, title, content),
    );
  }
}
