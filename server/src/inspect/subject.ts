import type { Subject } from '../app/context';

export const inspectSubject: Subject = { name: 'inspect' };
