import {
  type Access,
  PROVIDER_NAMES,
  type ProviderKey,
} from '@reef/core/controllers/contract';
import { type Control, useWatch } from 'react-hook-form';
import { useServerInfo } from '@/lib/api/serverInfo';
import { AppText } from '../AppText';
import { ChipField, ToggleField } from '../form/ChoiceFields';
import { FormGroup } from '../form/FormGroup';
import { TextField } from '../form/TextField';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

// 'off' doesn't stop a browser filling in the keeper's password for this app.
const SECRET = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: 'new-password',
} as const;

export function ProviderField({ control }: { control: Control<Access> }) {
  const demo = useServerInfo((server) => server.demo);
  const options = (Object.keys(PROVIDER_NAMES) as ProviderKey[])
    .filter((value) => demo || value !== 'demo')
    .map((value) => ({ value, label: PROVIDER_NAMES[value] }));
  return (
    <FormGroup title="Controller">
      <ChipField
        control={control}
        name="provider"
        label="Kind"
        options={options}
        hint="Apex, GHL, ReefBeat, Hydros and Seneye connect through their Home Assistant integrations."
      />
    </FormGroup>
  );
}

export function AccessFields({ control }: { control: Control<Access> }) {
  const provider = useWatch({ control, name: 'provider' });
  if (provider === 'demo') {
    return (
      <FormGroup title="Sign-in">
        <ToggleField
          control={control}
          name="expired"
          label="Act as expired"
          hint="The demo controller needs no sign-in. Turn this on to see it refuse one."
        />
      </FormGroup>
    );
  }
  const isPi = provider === 'reef-pi';
  return (
    <FormGroup title="Sign-in">
      <TextField
        {...VERBATIM}
        control={control}
        name="address"
        label="Address"
        inputMode="url"
        placeholder={`e.g. 192.168.1.20${isPi ? '' : ':8123'}`}
        hint="Your server calls this address, so it must be able to reach it."
      />
      {isPi ? (
        <>
          <TextField
            {...VERBATIM}
            control={control}
            name="user"
            label="User name"
          />
          <TextField
            {...SECRET}
            control={control}
            name="password"
            label="reef-pi password"
          />
        </>
      ) : (
        <TextField
          {...SECRET}
          control={control}
          name="token"
          label="Access token"
          hint="Make a long-lived access token on your Home Assistant profile page."
        />
      )}
      <AppText variant="caption">
        The sign-in is kept encrypted on your server, and never sent back to a
        device.
      </AppText>
    </FormGroup>
  );
}
