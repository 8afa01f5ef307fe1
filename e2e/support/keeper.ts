import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { LIMITS } from '@reef/core/limits';
import type { Server } from './server';

export const PASSWORD = 'coral-and-clownfish';

export const daysAgo = (days: number) =>
  new Date(Date.now() - days * 86_400_000).toISOString();

export async function submitSignIn(
  page: Page,
  email: string,
  remember = false,
) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  if (remember)
    await page.getByRole('switch', { name: 'Keep me signed in' }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

export type Keeper = Awaited<ReturnType<typeof createKeeper>>;

/** An account, new by default, with the API to seed it and to see what the server holds. */
export async function createKeeper(server: Server, existingEmail?: string) {
  const email = existingEmail ?? `${randomUUID().slice(0, 8)}@example.com`;
  let token = '';

  async function api(method: string, path: string, body?: unknown) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(!!body && { 'content-type': 'application/json' }),
      },
      body: body ? JSON.stringify(body) : undefined,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
    return text && JSON.parse(text);
  }

  const entrance = existingEmail ? '/auth/login' : '/auth/signup';
  token = (await api('POST', entrance, { email, password: PASSWORD }))
    .accessToken;

  async function addMany(type: string, records: Record<string, unknown>[]) {
    const updatedAt = new Date().toISOString();
    const changes = records.map(({ id = randomUUID(), ...data }) => ({
      id: String(id),
      type,
      updatedAt,
      data,
    }));
    for (let at = 0; at < changes.length; at += LIMITS.pushChanges) {
      const { results } = await api('POST', '/sync/push', {
        changes: changes.slice(at, at + LIMITS.pushChanges),
      });
      expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
    }
    return changes.map(({ id }) => id);
  }

  const add = async (type: string, record: Record<string, unknown>) =>
    (await addMany(type, [record]))[0];

  return {
    email,
    token,
    api,
    add,
    addMany,
    addTank: (name = 'Display', volumeLiters = 300) =>
      add('tank', { name, volumeLiters, createdAt: new Date().toISOString() }),

    /** One manual test a day, the last of them now. */
    addDailyTests: (tankId: string, paramKey: string, values: number[]) => {
      const now = Date.now();
      return addMany(
        'reading',
        values.map((value, day) => ({
          tankId,
          paramKey,
          value,
          source: 'manual',
          takenAt: new Date(
            now - (values.length - 1 - day) * 86_400_000,
          ).toISOString(),
        })),
      );
    },

    async stored(type: string) {
      const records = new Map();
      for (
        let page = { cursor: '', hasMore: true, changes: [] };
        page.hasMore;
      ) {
        page = await api(
          'GET',
          `/sync/pull${page.cursor && `?since=${encodeURIComponent(page.cursor)}`}`,
        );
        for (const { id, type: kind, deleted, data } of page.changes) {
          if (deleted) records.delete(id);
          else if (kind === type) records.set(id, { id, ...data });
        }
      }
      return [...records.values()];
    },

    /** Opens a path and signs in on the way. */
    async open(page: Page, path = '/', { remember = false } = {}) {
      await page.goto(server.url + path);
      await submitSignIn(page, email, remember);
    },
  };
}
