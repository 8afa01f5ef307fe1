import { tzOffset } from '@date-fns/tz/tzOffset';
import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { remember } from '../remember';

/** No zone changes its clocks and changes them back within this long. */
const STRETCH = 16 * DAY;
const SECOND = 1000;

interface ZoneOffsets {
  /** Milliseconds by which local clocks are ahead of UTC at an instant. */
  offsetAt(time: number): number;
  /**
   * The instant of a clock reading, given as if it were UTC. A repeated hour
   * is its first passing, and a skipped hour moves forward.
   */
  instantOf(wallTime: number): number;
}

/**
 * The library asks Intl for a `longOffset`, which Hermes has on both phones.
 * That is slow, so it is asked once per stretch, not per time.
 */
function readZone(timeZone: string): ZoneOffsets {
  const lookUp = (time: number) =>
    Math.round(tzOffset(timeZone, new Date(time)) * MINUTE);

  const offsetAtStart = remember((stretch: number) =>
    lookUp(stretch * STRETCH),
  );

  const changeWithin = remember((stretch: number) => {
    let before = stretch * STRETCH;
    let after = before + STRETCH;
    while (after - before > SECOND) {
      const middle = before + Math.floor((after - before) / 2000) * SECOND;
      if (lookUp(middle) === offsetAtStart(stretch)) before = middle;
      else after = middle;
    }
    return after;
  });

  // Times mostly come in order, so the last stretch is kept at hand.
  let [stretch, first, last] = [NaN, 0, 0];
  function offsetAt(time: number) {
    if (Math.floor(time / STRETCH) !== stretch) {
      stretch = Math.floor(time / STRETCH);
      first = offsetAtStart(stretch);
      last = offsetAtStart(stretch + 1);
    }
    return first === last || time < changeWithin(stretch) ? first : last;
  }

  function instantOf(wallTime: number) {
    const earlier = offsetAt(wallTime - DAY);
    const later = offsetAt(wallTime + DAY);
    if (earlier === later || offsetAt(wallTime - earlier) === earlier) {
      return wallTime - earlier;
    }
    return wallTime - (offsetAt(wallTime - later) === later ? later : earlier);
  }

  return { offsetAt, instantOf };
}

export const zoneOffsets = remember(readZone, 100);
