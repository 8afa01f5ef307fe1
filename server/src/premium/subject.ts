import type { Subject } from '../app/context';

export const premiumSubject: Subject = { name: 'premium' };
