import { lookUpAccount } from '../accounts/operatorLookup';
import type { Subject } from '../app/context';
import { pageRoutes } from './pages';
import { findActivePurchase, grantPremium, revokePremium } from './purchases';
import { purchaseRoutes } from './routes';
import { premiumSettings } from './settings';
import { premiumMigrations } from './tables';

export const premiumSubject: Subject = {
  name: 'premium',
  migrations: premiumMigrations,
  settings: premiumSettings,

  routes(api, context) {
    purchaseRoutes(api, context);
    pageRoutes(api);
  },

  async describeUser(context, account) {
    const purchase = await findActivePurchase(context, account);
    if (!purchase) return {};
    return {
      premium: true,
      premiumPurchasedAt: new Date(purchase.purchasedAt).toISOString(),
      premiumSource: purchase.source,
    };
  },

  commands(program, withContext) {
    for (const [name, description, change, result] of [
      ['grant', 'give an account Premium', grantPremium, 'has'],
      [
        'revoke',
        "withdraw an account's Premium, bought or given",
        revokePremium,
        'no longer has',
      ],
    ] as const) {
      program
        .command(`${name} <email>`)
        .description(description)
        .action((email: string) =>
          withContext(async (context) => {
            const account = await lookUpAccount(context, email);
            await change(context, account);
            console.log(`${account.email} ${result} Premium.`);
          }),
        );
    }
  },
};
