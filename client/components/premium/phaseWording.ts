import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Phase } from '@/lib/premium/purchaseFlow';
import type { Tone } from '@/lib/theme/tones';

interface PhaseWording {
  notice?: { title: string; message: string; tone?: Tone; icon?: LucideIcon };
  /** What the main button does, and its label unless that is the price. */
  next: 'buy' | 'open' | 'restore' | 'close' | 'wait';
  label?: string;
}

export const PHASE_WORDING: Record<Phase, PhaseWording> = {
  loading: { next: 'wait', label: 'Getting the price…' },
  ready: { next: 'buy' },
  buying: { next: 'wait', label: 'Waiting for the store…' },
  restoring: { next: 'wait', label: 'Looking for your purchase…' },
  verifying: { next: 'wait', label: 'Verifying your purchase…' },
  offline: {
    next: 'open',
    label: 'Try again',
    notice: {
      title: 'Needs connection',
      message: 'Go online to buy or restore Premium.',
      tone: 'warn',
      icon: WifiOff,
    },
  },
  unavailable: {
    next: 'open',
    label: 'Try again',
    notice: {
      title: 'Store unavailable',
      message:
        "Premium can't be bought on this device right now. A purchase made on another one unlocks it here too.",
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
        "The server hasn't answered yet. The app keeps trying, and you won't pay twice.",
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

/** A browser has no store to be unavailable. */
export const BROWSER_WORDING: Partial<Record<Phase, PhaseWording>> = {
  loading: { next: 'wait', label: 'Checking your account…' },
  unavailable: {
    next: 'open',
    label: 'Check again',
    notice: {
      title: 'Buy it in the phone app',
      message:
        'Sign in there with this account, then buy or restore Premium. This page unlocks by itself.',
      icon: Smartphone,
    },
  },
};
