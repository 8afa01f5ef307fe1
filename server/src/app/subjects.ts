import { accountsSubject } from '../accounts/subject';
import { authSubject } from '../auth/subject';
import { backupSubject } from '../backup/subject';
import { controllersSubject } from '../controllers/subject';
import { deletionSubject } from '../deletion/subject';
import { demoSubject } from '../demo/subject';
import { mailSubject } from '../mail/subject';
import { mediaSubject } from '../media/subject';
import { premiumSubject } from '../premium/subject';
import { receiptsSubject } from '../receipts/subject';
import { syncSubject } from '../sync/subject';
import type { Subject } from './context';

/** Migrations, hooks and sample data run in this order. */
export const SUBJECTS: readonly Subject[] = [
  accountsSubject,
  authSubject,
  syncSubject,
  demoSubject,
  premiumSubject,
  mailSubject,
  deletionSubject,
  mediaSubject,
  controllersSubject,
  receiptsSubject,
  backupSubject,
];
