import type { Replica } from '../store/replica';
import type { Transport } from './transport';

/** Fetches until the device has caught up, each page while storing the last. */
export async function pullAll(
  replica: Replica,
  transport: Transport,
  onPage: (received: number, remaining: number) => void,
) {
  const asked = new Set<string | undefined>();

  async function fetchPage(cursor: string | undefined) {
    asked.add(cursor);
    const sentAt = replica.deviceTime();
    const page = await transport.pull(cursor);
    const doubt = Math.ceil((replica.deviceTime() - sentAt) / 2);
    if (page.hasMore && (!page.changes.length || asked.has(page.cursor))) {
      throw new Error(
        'The server says that it has more, but sends nothing new.',
      );
    }
    const offset = Date.parse(page.serverTime) - (sentAt + doubt);
    return { page, offset, doubt };
  }

  const first = await fetchPage(await replica.cursor());
  // A request during which the clock was set back can't tell the time.
  if (first.doubt >= 0 && !Number.isNaN(first.offset)) {
    await replica.noteClockOffset(first.offset, first.doubt + 1);
  }
  let { page } = first;
  let received = 0;
  while (page.hasMore) {
    const next = fetchPage(page.cursor);
    // Its failure is raised once this page is stored.
    next.catch(() => {});
    await replica.applyPage(page);
    received += page.changes.length;
    onPage(received, page.remaining);
    ({ page } = await next);
  }
  await replica.applyPage(page);
}
