import type { Subject } from '../app/context';

export const mailSubject: Subject = { name: 'mail' };
