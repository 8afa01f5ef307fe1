export const aPlan = (fields = {}) => ({
  id: 'plan',
  tankId: 'tank',
  productId: 'product',
  mlPerDay: 30,
  splits: 1,
  reminder: true,
  active: true,
  ...fields,
});

export const aBottle = (fields = {}) => ({
  id: 'bottle',
  productId: 'product',
  capacityMl: 1000,
  remainingMl: 1000,
  levelSetAt: '2026-03-01T08:00:00Z',
  ...fields,
});

export const aDose = (fields = {}) => ({
  tankId: 'tank',
  productId: 'product',
  bottleId: 'bottle',
  ml: 30,
  dosedAt: '2026-03-02T08:00:00Z',
  ...fields,
});

export const aRate = (fields = {}) => ({
  planId: 'plan',
  tankId: 'tank',
  productId: 'product',
  mlPerDay: 30,
  pumped: true,
  startsAt: '2026-03-01T08:00:00Z',
  ...fields,
});

export const aProduct = (fields = {}) => ({
  id: 'product',
  name: 'Part B',
  type: 'two_part',
  paramKey: 'alkalinity',
  effectPerMlPer100L: 0.053,
  ...fields,
});

/** Days after the time at which the other builders start. */
export const day = (days) => Date.parse('2026-03-01T08:00:00Z') + days * 864e5;

export const onDay = (days) => new Date(day(days)).toISOString();
