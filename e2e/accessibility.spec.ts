import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { startServer } from './support/server';
import { planTour, type Stop, visit } from './support/tour';

const CONTROLS =
  '[role=button], button, [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
}

const smallControls = (page: Page) =>
  page.locator(CONTROLS).evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter((each) => each.checkVisibility())
      // A map's pins must be small to lie close together, and the map zooms.
      .filter((each) => !/^PAR \d/.test(each.ariaLabel ?? ''))
      .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44)
      .map((each) => `under 44 px: ${each.ariaLabel ?? each.textContent}`),
  );

async function check(page: Page, url: string, stops: Record<string, Stop>) {
  for (const [name, stop] of Object.entries(stops)) {
    await visit(page, url, stop);
    await expect(page.getByText(/isn't here/)).toBeHidden();
    const findings = [
      ...(await seriousFindings(page)),
      ...(await smallControls(page)),
    ];
    expect.soft(findings, name).toEqual([]);
  }
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 1280],
] as const) {
  test.describe(`${colorScheme}, ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    test('signed-out pages are accessible', async ({ page, server }) => {
      await check(page, server.url, {
        signIn: ['/sign-in', 'Sign in'],
        forgotPassword: ['/sign-in', 'Forgot'],
        signUp: ['/sign-up'],
        terms: ['/premium/terms'],
        help: ['/premium/help'],
      });
    });

    test('the upgrade sheet and empty screens are accessible', async ({
      page,
      server,
      keeper,
    }) => {
      const tank = `/tanks/${await keeper.addTank()}`;
      await keeper.open(page, '/', { remember: true });
      await check(page, server.url, {
        dashboard: [tank],
        upgrade: [tank, 'PAR map'],
        history: ['/parameters'],
        parameter: [`${tank}/parameters/calcium`],
      });
    });

    test('every screen is accessible', async ({ page }) => {
      test.setTimeout(600_000);
      const demo = await startServer('demo');
      try {
        const { keeper, stops } = await planTour(demo);
        await keeper.open(page, '/', { remember: true });
        await expect(page.getByTestId('tank-card')).toHaveCount(2);
        await check(page, demo.url, stops);
      } finally {
        await demo.stop();
      }
    });
  });
}

test('Space works switches and choices', async ({ page, keeper }) => {
  await keeper.open(page, '/settings');
  const imperial = page.getByRole('radio', { name: 'Imperial' });
  await imperial.press('Space');
  await expect(imperial).toBeChecked();

  const reminders = page.getByRole('switch', { name: /reminders/ });
  await expect(reminders).toBeChecked();
  await reminders.press('Space');
  await expect(reminders).not.toBeChecked();
});
