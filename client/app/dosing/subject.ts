import type { Subject } from '@/lib/navigation/screens';

export const dosingSubject: Subject = {};
