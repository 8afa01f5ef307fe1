import type { Feed } from './contract';

const isSameSensor = (a: Feed, b: Feed) =>
  a.paramKey === b.paramKey && a.sensorId === b.sensorId;

/** Those of `feeds` that `others` don't read from that sensor in that unit. */
export const changedFeeds = (feeds: Feed[], others: Feed[] = []) =>
  feeds.filter(
    (feed) =>
      !others.some(
        (other) => isSameSensor(feed, other) && feed.unit === other.unit,
      ),
  );

export const sharesSensor = (feeds: Feed[], others: Feed[] = []) =>
  feeds.some((feed) => others.some((other) => isSameSensor(feed, other)));
