import type { Access, ProviderKey } from './contract';

export interface SignInField<Name = string> {
  name: Name;
  label: string;
  kind: 'address' | 'text' | 'secret' | 'toggle';
  placeholder?: string;
  hint?: string;
}

interface Provider<K extends ProviderKey> {
  name: string;
  demoOnly?: boolean;
  fields: SignInField<
    Exclude<keyof Extract<Access, { provider: K }>, 'provider'>
  >[];
}

const address = (example: string): SignInField<'address'> => ({
  name: 'address',
  label: 'Address',
  kind: 'address',
  placeholder: `e.g. ${example}`,
  hint: 'Your server calls this address, so it must be able to reach it.',
});

/** A kind added to `accessSchema` needs an entry here, and a visitor. */
export const PROVIDERS: { [K in ProviderKey]: Provider<K> } = {
  'reef-pi': {
    name: 'reef-pi',
    fields: [
      address('192.168.1.20'),
      { name: 'user', label: 'User name', kind: 'text' },
      { name: 'password', label: 'reef-pi password', kind: 'secret' },
    ],
  },
  'home-assistant': {
    name: 'Home Assistant',
    fields: [
      address('192.168.1.20:8123'),
      {
        name: 'token',
        label: 'Access token',
        kind: 'secret',
        hint: 'Make a long-lived access token on your Home Assistant profile page.',
      },
    ],
  },
  demo: {
    name: 'Demo controller',
    demoOnly: true,
    fields: [
      {
        name: 'expired',
        label: 'Act as expired',
        kind: 'toggle',
        hint: 'The demo controller needs no sign-in. Turn this on to see it refuse one.',
      },
    ],
  },
};

export const PROVIDER_KEYS = Object.keys(PROVIDERS) as ProviderKey[];

/** A newer server may know kinds that this app does not. */
export const providerName = (provider: string) =>
  PROVIDER_KEYS.includes(provider as ProviderKey)
    ? PROVIDERS[provider as ProviderKey].name
    : provider;
