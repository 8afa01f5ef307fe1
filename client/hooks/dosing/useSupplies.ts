import { loadSupplies } from '@/lib/dosing/supplies';
import { useStoreQuery } from '../store';

export const useSupplies = (dosedIn?: string) =>
  useStoreQuery(
    ['product', 'dosePlan', 'bottle', 'doseLog'],
    ['supplies', dosedIn],
    (store) => loadSupplies(store, dosedIn),
  );
