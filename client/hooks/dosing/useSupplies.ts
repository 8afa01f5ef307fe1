import { useId } from 'react';
import { loadSupplies } from '@/lib/dosing/supplies';
import { useStoreQuery } from '../store';

export const useSupplies = (reader?: string) =>
  useStoreQuery(
    ['product', 'dosePlan', 'bottle', 'doseLog'],
    ['supplies', reader],
    loadSupplies,
  );

/** For a form's defaults: the shared copy can be a moment behind the last save. */
export const useFreshSupplies = () => useSupplies(useId());
