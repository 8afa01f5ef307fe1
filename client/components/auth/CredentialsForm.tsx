import {
  type Credentials,
  signInSchema,
  signUpSchema,
} from '@reef/core/account/contract';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useZodForm } from '@/hooks/forms';
import { describeError } from '@/lib/api/errors';
import { useServerInfo } from '@/lib/api/serverInfo';
import { signIn, signUp } from '@/lib/session/actions';
import { useSession } from '@/lib/session/session';
import { ForgotPasswordSheet } from '../account/ForgotPasswordSheet';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ToggleField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';

export function CredentialsForm({ isNew }: { isNew: boolean }) {
  const notice = useSession((session) => session.notice);
  const sampleEmail = useServerInfo((info) => info.sampleEmail);
  const form = useZodForm<Credentials>(isNew ? signUpSchema : signInSchema, {});
  const [failure, setFailure] = useState<string>();
  const [forgot, setForgot] = useState(false);
  const title = isNew ? 'Create account' : 'Sign in';

  const enter = (open: typeof signIn, credentials: Credentials) => {
    setFailure(undefined);
    return open(credentials).catch((error: unknown) =>
      setFailure(describeError(error)),
    );
  };
  const submit = form.handleSubmit((credentials) =>
    enter(isNew ? signUp : signIn, credentials),
  );

  return (
    <Card flush>
      <View className="gap-4 p-5">
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
        {!!notice && !failure && <Notice tone="warn" message={notice} />}
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          hint={isNew ? 'At least 8 characters' : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
        {Platform.OS === 'web' && (
          <ToggleField
            control={form.control}
            name="remember"
            label="Keep me signed in"
            hint="Only on a device that is yours"
          />
        )}
        {!!failure && <Notice tone="bad" message={failure} />}
        <Button
          label={title}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
        {!isNew && (
          <Button
            variant="plain"
            compact
            className="-my-2"
            label="Forgot password?"
            onPress={() => setForgot(true)}
          />
        )}
        <ForgotPasswordSheet
          visible={forgot}
          email={form.getValues('email')}
          onClose={() => setForgot(false)}
        />
        {!!sampleEmail && (
          <Button
            variant="secondary"
            label="Open the sample account"
            onPress={() =>
              enter(signIn, {
                email: sampleEmail,
                password: 'demo',
                remember: form.getValues('remember'),
              })
            }
          />
        )}
      </View>
    </Card>
  );
}
