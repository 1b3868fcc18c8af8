import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { currentPasswordSchema, emailSchema } from '../../../core/api/credentials';
import { useAccountRequest } from '../../components/use-account-request';
import type { AccountScreenProps } from '../../navigation/routes';
import { signIn } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { FormTextField } from '../../ui/FormTextField';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEXT_FIELD_KEY } from './credential-fields';

const resolver = zodResolver(z.object({ email: emailSchema, password: currentPasswordSchema }));

export function SignInScreen({ navigation }: AccountScreenProps<'SignIn'>) {
  const { sendRequest, isPending, failureBanner } = useAccountRequest({
    // The server gives the same answer for an address that was never verified.
    invalid_credentials:
      'That email and password don’t match. If you never entered your sign-up code, create your account again.',
  });
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const submitForm = form.handleSubmit((credentials) => sendRequest(signIn(credentials)));

  return (
    <DetailScreen
      title="Welcome back"
      footer={<Button label="Sign in" isLoading={isPending} onPress={submitForm} />}
    >
      {failureBanner}
      <FormTextField
        {...EMAIL_FIELD}
        {...NEXT_FIELD_KEY}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="plain"
        size="small"
        label="Forgot your password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </DetailScreen>
  );
}
