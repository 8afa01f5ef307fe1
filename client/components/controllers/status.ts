import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';

export const STATUS_LOOK = {
  connected: { label: 'Connected', tone: 'good', icon: CircleCheck },
  error: { label: 'Error', tone: 'bad', icon: CircleAlert },
  expired: { label: 'Expired', tone: 'warn', icon: KeyRound },
} as const;
