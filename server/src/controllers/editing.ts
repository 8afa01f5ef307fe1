import { randomUUID } from 'node:crypto';
import type {
  Access,
  Feed,
  LinkChange,
  NewLink,
} from '@reef/core/controllers/contract';
import { withAccount } from '../accounts/withAccount';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { getRecord } from '../records/read';
import { writeRecords } from '../records/write';
import { ControllerFailure } from './failure';
import { linksOf, loadLink, saveLink, type Link } from './links';
import type { Session } from './providers/provider';
import { nothingAdded, refreshLink } from './refresh';
import { lineRules } from './settings';
import { visitController } from './visit';

const MAX_LINKS = 20;

/** A refusal is a 422: a 401 would tell the app that its own session ended. */
export async function listSensors(
  context: Context,
  access: Access,
  session: Session = {},
) {
  if (access.provider === 'demo' && !context.config.demo) {
    const message = 'The demo controller exists only in the demo';
    throw new HttpError(422, 'controller_error', message);
  }
  try {
    return await visitController(access, session, lineRules(context), (found) =>
      found.sensors(),
    );
  } catch (error) {
    if (!(error instanceof ControllerFailure)) throw error;
    throw new HttpError(422, `controller_${error.status}`, error.message);
  }
}

/** Credentials are kept only once the controller has accepted them. */
async function signIn(context: Context, access: Access) {
  const session: Session = {};
  await listSensors(context, access, session);
  return {
    secrets: { access, session },
    record: {
      provider: access.provider,
      address: 'address' in access ? access.address : undefined,
      status: 'connected' as const,
      problem: undefined,
    },
  };
}

export async function addLink(
  context: Context,
  account: Account,
  { access, ...choices }: NewLink,
) {
  const id = randomUUID();
  const { record, secrets } = await signIn(context, access);
  await withAccount(context, account, async (transaction) => {
    if (!(await getRecord(transaction, account, 'tank', choices.tankId))) {
      const message = "This tank is deleted, or hasn't reached the server yet";
      throw new HttpError(404, 'not_found', message);
    }
    if ((await linksOf(transaction, account)).length >= MAX_LINKS) {
      const message = `An account can have at most ${MAX_LINKS} controllers`;
      throw new HttpError(409, 'too_many_controllers', message);
    }
    await saveLink(transaction, {
      id,
      revision: 0,
      record: { ...choices, ...record },
      secrets: { ...secrets, progress: {} },
    });
  });
  return { id, ...(await refreshLink(context, account, id)) };
}

/** What a wrong sensor or unit had skipped is read again after the change. */
function progressAfter({ record, secrets }: Link, feeds: Feed[] = []) {
  const progress = { ...secrets.progress };
  for (const { paramKey, sensorId, unit } of feeds) {
    const old = record.feeds?.find((feed) => feed.paramKey === paramKey);
    const storedUntil = progress[paramKey]?.storedUntil ?? 0;
    if (old?.sensorId !== sensorId || old.unit !== unit) {
      progress[paramKey] = { seenUntil: storedUntil, storedUntil };
    }
  }
  return progress;
}

export async function changeLink(
  context: Context,
  account: Account,
  id: string,
  { access, ...choices }: LinkChange,
) {
  await loadLink(context, account, id);
  const signedIn = access && (await signIn(context, access));
  const changed = await withAccount(context, account, async (transaction) => {
    const link = await loadLink(transaction, account, id);
    const progress = progressAfter(link, choices.feeds);
    const next = {
      ...link,
      record: { ...link.record, ...choices, ...signedIn?.record },
      secrets: { ...link.secrets, ...signedIn?.secrets, progress },
    };
    await saveLink(transaction, next);
    return next;
  });
  return changed.record.status === 'expired'
    ? nothingAdded(changed)
    : refreshLink(context, account, id);
}

/** Its readings stay. The secrets go with the record, as when a tank goes. */
export const removeLink = (context: Context, account: Account, id: string) =>
  withAccount(context, account, async (transaction) => {
    await loadLink(transaction, account, id);
    await writeRecords(transaction, account, [
      { kind: 'controllerLink', id, deleted: true },
    ]);
  });
