import { millisecondsInDay as DAY } from 'date-fns/constants';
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

/** Intl is slow, so it is asked once per stretch, not per time. */
function readZone(timeZone: string): ZoneOffsets {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });

  function lookUp(time: number) {
    const [day = 0, hour = 0, minute = 0, second = 0] = (
      format.format(time).match(/\d+/g) ?? []
    ).map(Number);
    const dayShift =
      [0, DAY, -DAY].find((by) => new Date(time + by).getUTCDate() === day) ??
      0;
    const clock = (((hour % 24) * 60 + minute) * 60 + second) * SECOND;
    return dayShift + clock - (((time % DAY) + DAY) % DAY);
  }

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
