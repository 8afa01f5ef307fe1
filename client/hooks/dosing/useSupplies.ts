import { useId } from 'react';
import { loadSupplies } from '@/lib/dosing/supplies';
import { useStoreQuery } from '../store';

const useSuppliesQuery = (dosedIn?: string, reader?: string) =>
  useStoreQuery(
    ['product', 'dosePlan', 'bottle', 'doseLog'],
    ['supplies', dosedIn, reader],
    (store) => loadSupplies(store, dosedIn),
  );

export const useSupplies = (dosedIn?: string) => useSuppliesQuery(dosedIn);

/** For a form's defaults: the shared copy can be a moment behind the last save. */
export const useFreshSupplies = (dosedIn?: string) =>
  useSuppliesQuery(dosedIn, useId());
