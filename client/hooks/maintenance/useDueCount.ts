import { useAgenda } from './useAgenda';

/** Tasks due today, overdue ones included. */
export const useDueCount = (tankId: string) => useAgenda(tankId).due.length;
