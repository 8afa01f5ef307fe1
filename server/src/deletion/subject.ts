import type { Subject } from '../app/context';

export const deletionSubject: Subject = { name: 'deletion' };
