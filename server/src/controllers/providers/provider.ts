import type { Sensor } from '@reef/core/controllers/contract';

export interface Sample {
  time: number;
  value: number;
  /** As the controller spells it. */
  unit: string;
}

export interface HistoryPage {
  /** In any order, and possibly with some from before `since`. */
  samples: Sample[];
  /** On the last page: the sensor gives no value now. */
  isUnavailable?: boolean;
}

/** One visit to a controller. Its calls throw `ControllerFailure`. */
export interface Controller {
  /** It lists changes, so the same value twice running is one measurement. */
  listsChanges: boolean;
  sensors(): Promise<Sensor[]>;
  /** Oldest page first. */
  history(
    sensor: Sensor,
    since: number,
    now: number,
  ): AsyncIterable<HistoryPage>;
}

/** A sign-in to keep between visits. The provider updates it in place. */
export interface Session {
  cookie?: string;
}
