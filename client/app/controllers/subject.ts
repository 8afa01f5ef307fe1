import type { Subject } from '@/lib/navigation/screens';

export const controllersSubject: Subject = {};
