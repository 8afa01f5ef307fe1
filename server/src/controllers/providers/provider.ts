import type { Sensor } from '@reef/core/controllers/contract';

export interface Sample {
  time: number;
  value: number;
  /** As the controller spells it. */
  unit: string;
}

/** One visit to a controller. Its calls throw `ControllerFailure`. */
export interface Controller {
  sensors(): Promise<Sensor[]>;
  /** In any order, and possibly with samples from before `since`. */
  history(sensor: Sensor, since: number, now: number): Promise<Sample[]>;
}

/** A sign-in to keep between visits. The provider updates it in place. */
export interface Session {
  cookie?: string;
}
