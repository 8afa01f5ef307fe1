import type { RecordData } from '@reef/core/records/kinds';
import Check from 'lucide-react-native/icons/check';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import House from 'lucide-react-native/icons/house';
import Shrimp from 'lucide-react-native/icons/shrimp';

export type LivestockKind = RecordData<'livestock'>['kind'];

export type LivestockStatus = RecordData<'livestock'>['status'];

export const KIND_LOOKS = {
  fish: { label: 'Fish', plural: 'Fish', icon: Fish, tone: 'blue' },
  coral: { label: 'Coral', plural: 'Corals', icon: Flower, tone: 'violet' },
  invert: { label: 'Invert', plural: 'Inverts', icon: Shrimp, tone: 'teal' },
} as const;

export const STATUS_LOOKS = {
  alive: { label: 'Alive', icon: Check, tone: 'good' },
  lost: { label: 'Lost', icon: HeartCrack, tone: 'bad' },
  rehomed: { label: 'Rehomed', icon: House, tone: 'muted' },
} as const;

export const optionsFrom = <V extends string, Look>(
  looks: Record<V, Look>,
  labelOf: (look: Look) => string,
) =>
  (Object.keys(looks) as V[]).map((value) => ({
    value,
    label: labelOf(looks[value]),
  }));

export const STATUS_OPTIONS = optionsFrom(STATUS_LOOKS, (look) => look.label);
