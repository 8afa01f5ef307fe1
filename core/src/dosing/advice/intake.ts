/** Millilitres that went in evenly over a span. A logged dose has no length. */
export interface Intake {
  from: number;
  to: number;
  ml: number;
  /** Set when it is another product than the one advised on. */
  effectPerMlPer100L?: number;
}

/** The millilitres that went in from `from` up to, but not at, `to`. */
export function mlWithin(intake: Intake, from: number, to: number) {
  if (intake.to === intake.from)
    return intake.from >= from && intake.from < to ? intake.ml : 0;
  const overlap = Math.min(to, intake.to) - Math.max(from, intake.from);
  return (Math.max(0, overlap) / (intake.to - intake.from)) * intake.ml;
}
