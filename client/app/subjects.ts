import { accountSubject } from './account/subject';
import { controllersSubject } from './controllers/subject';
import { dosingSubject } from './dosing/subject';
import { equipmentSubject } from './equipment/subject';
import { expensesSubject } from './expenses/subject';
import { journalSubject } from './journal/subject';
import { labsSubject } from './labs/subject';
import { livestockSubject } from './livestock/subject';
import { maintenanceSubject } from './maintenance/subject';
import { parSubject } from './par/subject';
import { parametersSubject } from './parameters/subject';
import { photosSubject } from './photos/subject';
import { premiumSubject } from './premium/subject';
import { syncSubject } from './sync/subject';
import { transferSubject } from './transfer/subject';

/** In the order in which their links and panels appear. */
export const SUBJECTS = [
  parametersSubject,
  labsSubject,
  maintenanceSubject,
  dosingSubject,
  journalSubject,
  livestockSubject,
  photosSubject,
  parSubject,
  equipmentSubject,
  expensesSubject,
  controllersSubject,
  premiumSubject,
  transferSubject,
  syncSubject,
  accountSubject,
];
