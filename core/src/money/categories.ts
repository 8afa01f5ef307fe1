import type { RecordData } from '../records/kinds';

export const EXPENSE_CATEGORY_NAMES: Record<
  RecordData<'expense'>['category'],
  string
> = {
  equipment: 'Equipment',
  food: 'Food',
  dosing: 'Dosing',
  livestock: 'Livestock',
  maintenance: 'Maintenance',
  other: 'Other',
};
