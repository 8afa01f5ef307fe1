import type { Subject } from '@/lib/navigation/screens';

export const transferSubject: Subject = {};
