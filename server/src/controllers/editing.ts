import { randomUUID } from 'node:crypto';
import type {
  Access,
  LinkChange,
  NewLink,
} from '@reef/core/controllers/contract';
import { sharesSensor } from '@reef/core/controllers/feeds';
import { PROVIDERS } from '@reef/core/controllers/providers';
import { withAccount } from '../accounts/withAccount';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { getRecord } from '../records/read';
import { writeRecords } from '../records/write';
import { ControllerFailure } from './failure';
import { findLeftSeries, recentSeries } from './leftSeries';
import { linksOf, loadLink, saveLink } from './links';
import { deleteReplacedReadings, progressAfter } from './progress';
import type { Session } from './providers/provider';
import { nothingAdded, refreshLink } from './refresh';
import { rememberLink, takeRemovedLink } from './removedLinks';
import { lineRules } from './settings';
import { visitController } from './visit';

const MAX_LINKS = 20;

/** A refusal is a 422: a 401 would tell the app that its own session ended. */
export async function listSensors(
  context: Context,
  access: Access,
  session: Session = {},
) {
  if (PROVIDERS[access.provider].demoOnly && !context.config.demo) {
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
      status: 'connected' as const,
      problem: undefined,
    },
  };
}

async function refuseExtraLink(
  context: Context,
  account: Account,
  { tankId, access, feeds }: NewLink,
) {
  const links = await linksOf(context, account);
  if (links.length >= MAX_LINKS) {
    const message = `An account can have at most ${MAX_LINKS} controllers`;
    throw new HttpError(409, 'too_many_controllers', message);
  }
  for (const { id } of links) {
    const other = await getRecord(context, account, 'controllerLink', id);
    if (
      other?.tankId === tankId &&
      'address' in access &&
      other.address === access.address &&
      sharesSensor(feeds, other.feeds)
    ) {
      const message = `“${other.name}” already reads that sensor for this tank. Edit it instead.`;
      throw new HttpError(409, 'already_linked', message);
    }
  }
}

/** A controller that was removed from the tank carries on its series. */
export async function addLink(
  context: Context,
  account: Account,
  link: NewLink,
) {
  const { access, ...choices } = link;
  const { record, secrets } = await signIn(context, access);
  const series = await recentSeries(context, account, link);
  const id = await withAccount(context, account, async (transaction) => {
    if (!(await getRecord(transaction, account, 'tank', choices.tankId))) {
      const message = "This tank is deleted, or hasn't reached the server yet";
      throw new HttpError(404, 'not_found', message);
    }
    await refuseExtraLink(transaction, account, link);
    const before = (await takeRemovedLink(transaction, link)) ??
      (await findLeftSeries(transaction, series)) ?? {
        id: randomUUID(),
        revision: 0,
        progress: {},
      };
    await saveLink(transaction, {
      id: before.id,
      revision: before.revision,
      record: { ...choices, ...record },
      secrets: { ...secrets, progress: progressAfter(before, choices.feeds) },
    });
    return before.id;
  });
  return { id, ...(await refreshLink(context, account, id)) };
}

export async function changeLink(
  context: Context,
  account: Account,
  id: string,
  { access, replaceReadings = [], ...choices }: LinkChange,
) {
  await loadLink(context, account, id);
  const signedIn = access && (await signIn(context, access));
  const changed = await withAccount(context, account, async (transaction) => {
    const link = await loadLink(transaction, account, id);
    const progress = progressAfter(
      { ...link.record, ...link.secrets },
      choices.feeds ?? [],
      replaceReadings,
    );
    const next = {
      ...link,
      record: { ...link.record, ...choices, ...signedIn?.record },
      secrets: { ...link.secrets, ...signedIn?.secrets, progress },
    };
    await saveLink(transaction, next);
    return next;
  });
  const series = { id, tankId: changed.record.tankId };
  for (const [key, progress] of Object.entries(changed.secrets.progress)) {
    if (replaceReadings.includes(key))
      await deleteReplacedReadings(context, account, series, key, progress);
  }
  return changed.record.status === 'expired'
    ? nothingAdded(changed)
    : refreshLink(context, account, id);
}

/** Its readings stay. The secrets go with the record, as when a tank goes. */
export const removeLink = (context: Context, account: Account, id: string) =>
  withAccount(context, account, async (transaction) => {
    await rememberLink(transaction, await loadLink(transaction, account, id));
    await writeRecords(transaction, account, [
      { kind: 'controllerLink', id, deleted: true },
    ]);
  });
