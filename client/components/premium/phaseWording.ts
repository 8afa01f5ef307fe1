import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Phase } from '@/lib/premium/purchaseFlow';
import type { Tone } from '@/lib/theme/tones';

interface PhaseWording {
  notice?: { title: string; message: string; tone?: Tone; icon?: LucideIcon };
  /** What the main button does, and its label unless that is the price. */
  next: 'buy' | 'open' | 'restore' | 'close' | 'wait' | 'visitStore';
  label?: string;
}

const PHASE_WORDING: Record<Phase, PhaseWording> = {
  loading: { next: 'wait', label: 'Checking your account…' },
  ready: { next: 'buy' },
  buying: { next: 'wait', label: 'Waiting for the store…' },
  restoring: { next: 'wait', label: 'Looking for your purchase…' },
  verifying: { next: 'wait', label: 'Verifying your purchase…' },
  offline: {
    next: 'open',
    label: 'Try again',
    notice: {
      title: 'Needs connection',
      message:
        "The server can't be reached. Check that you are online. Any purchase you have made is safe.",
      tone: 'warn',
      icon: WifiOff,
    },
  },
  serverTrouble: {
    next: 'open',
    label: 'Try again',
    notice: {
      title: 'Server trouble',
      message:
        "The fault is the server's, not your connection's. Any purchase you have made is safe.",
      tone: 'warn',
      icon: ServerCrash,
    },
  },
  notSold: {
    next: 'close',
    label: 'Close for now',
    notice: {
      title: 'Not sold on this server',
      message:
        'Whoever runs it has not set up purchases. Ask them: they can give you Premium.',
    },
  },
  soldElsewhere: {
    next: 'close',
    label: 'Close for now',
    notice: {
      title: 'Sold on iPhone and iPad',
      message:
        "It can't be bought on Android or in a browser. Buy it in the iPhone or iPad app with this account, and it unlocks here by itself.",
      icon: Smartphone,
    },
  },
  unavailable: {
    next: 'open',
    label: 'Try again',
    notice: {
      title: 'Store unavailable',
      message:
        "The store isn't answering right now. A purchase made on another device unlocks Premium here too.",
      tone: 'warn',
    },
  },
  pending: {
    next: 'close',
    label: 'Carry on meanwhile',
    notice: {
      title: 'Waiting for approval',
      message:
        'Premium unlocks by itself once the store has the approval or the payment.',
      icon: Hourglass,
    },
  },
  unanswered: {
    next: 'open',
    label: 'Try now',
    notice: {
      title: 'Your purchase is safe',
      message:
        "The server is having trouble or is out of reach. The app keeps trying, and you won't pay twice.",
      icon: Hourglass,
    },
  },
  cancelled: {
    next: 'buy',
    notice: { title: 'Cancelled', message: 'Nothing was charged.' },
  },
  declined: {
    next: 'buy',
    notice: {
      title: 'Purchase declined',
      message:
        'Nothing was charged. Check the payment method and limits of your store account.',
      tone: 'bad',
    },
  },
  otherAccount: {
    next: 'close',
    label: 'Close for now',
    notice: {
      title: 'Owned by another account',
      message:
        'This purchase belongs to a different e-mail address. Sign in with that one to use Premium.',
      tone: 'warn',
    },
  },
  refunded: {
    next: 'buy',
    notice: {
      title: 'Purchase refunded',
      message: 'It no longer unlocks Premium. All your records stay readable.',
      tone: 'warn',
    },
  },
  invalid: {
    next: 'restore',
    label: 'Try again',
    notice: {
      title: 'Receipt not accepted',
      message:
        "The server couldn't verify it. The store still holds your purchase, so don't buy again: see Help.",
      tone: 'bad',
    },
  },
  nothingToRestore: {
    next: 'buy',
    notice: {
      title: 'Nothing to restore',
      message: 'This store account has not bought Premium.',
    },
  },
  granted: {
    next: 'close',
    label: 'Done',
    notice: {
      title: 'Premium is yours',
      message: 'It works on every device you sign in on, offline too.',
      tone: 'good',
    },
  },
};

export function describePhase(phase: Phase, storeUrl?: string): PhaseWording {
  const wording = PHASE_WORDING[phase];
  return phase === 'soldElsewhere' && storeUrl
    ? { ...wording, next: 'visitStore', label: 'See it on the App Store' }
    : wording;
}
