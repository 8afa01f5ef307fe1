import type { Subject } from '../app/context';

export const mediaSubject: Subject = { name: 'media' };
