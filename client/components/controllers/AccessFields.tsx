import type { Access } from '@reef/core/controllers/contract';
import { PROVIDER_KEYS, PROVIDERS } from '@reef/core/controllers/providers';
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

const INPUTS = {
  address: { ...VERBATIM, inputMode: 'url' },
  text: VERBATIM,
  // 'off' doesn't stop a browser filling in the keeper's password for this app.
  secret: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
} as const;

export function ProviderField({ control }: { control: Control<Access> }) {
  const demo = useServerInfo((server) => server.demo);
  const options = PROVIDER_KEYS.filter(
    (key) => demo || !PROVIDERS[key].demoOnly,
  ).map((value) => ({ value, label: PROVIDERS[value].name }));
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
  const { fields } = PROVIDERS[provider];
  return (
    <FormGroup title="Sign-in">
      {fields.map(({ kind, ...field }) =>
        kind === 'toggle' ? (
          <ToggleField key={field.name} control={control} {...field} />
        ) : (
          <TextField
            key={field.name}
            control={control}
            {...INPUTS[kind]}
            {...field}
          />
        ),
      )}
      {fields
        .filter(({ kind }) => kind === 'secret')
        .map(({ name }) => (
          <AppText key={name} variant="caption">
            The {name} is kept encrypted on your server, and never sent back to
            a device.
          </AppText>
        ))}
    </FormGroup>
  );
}
