import type { Subject } from '../app/context';

export const controllersSubject: Subject = { name: 'controllers' };
