import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import * as z from 'zod';
import { useZodForm } from '@/hooks/forms';
import { describeError } from '@/lib/api/errors';
import { getServerAddress, setServerAddress } from '@/lib/api/serverAddress';
import { loadServerInfo, useServerInfo } from '@/lib/api/serverInfo';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

const schema = z.object({ address: z.string("Enter your server's address") });

/** A browser talks to the server that it came from; a phone must be told. */
export function ServerAddressButton() {
  const [open, setOpen] = useState(false);
  const form = useZodForm(schema, { address: getServerAddress() });
  const save = form.handleSubmit(({ address }) =>
    setServerAddress(address).then(
      () => {
        setOpen(false);
        useServerInfo.setState({}, true);
        void loadServerInfo();
      },
      (error: unknown) =>
        form.setError('address', { message: describeError(error) }),
    ),
  );
  return (
    <>
      <Button
        variant="plain"
        compact
        icon={Server}
        label={getServerAddress() || 'Choose your server'}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Server"
        onClose={() => setOpen(false)}
        footer={<Button label="Use this server" onPress={save} />}
      >
        <TextField
          control={form.control}
          name="address"
          label="Server address"
          hint="Such as https://reef.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Sheet>
    </>
  );
}
