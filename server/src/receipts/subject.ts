import type { Subject } from '../app/context';

export const receiptsSubject: Subject = { name: 'receipts' };
