import { Uploads } from '@/components/media/Uploads';
import type { Subject } from '@/lib/navigation/screens';

export const photosSubject: Subject = { background: [Uploads] };
