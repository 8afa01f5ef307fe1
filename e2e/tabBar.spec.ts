import { expect, test } from './support/fixtures';

test('tab labels are whole on a small phone with large text', async ({
  page,
  keeper,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await keeper.open(page, '/');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  for (const name of [
    'Home',
    'Parameters',
    'Log test',
    'Maintenance',
    'Settings',
  ]) {
    const label = page.getByRole('navigation').getByText(name);
    await expect(label).toBeInViewport({ ratio: 0.99 });
    const cut = await label.evaluate(
      (text) => text.scrollWidth - text.clientWidth,
    );
    expect(cut, name).toBe(0);
  }
});
