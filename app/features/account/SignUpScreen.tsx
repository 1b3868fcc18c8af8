import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../../../core/api/credentials';
import { useAccountRequest } from '../../components/use-account-request';
import type { AccountScreenProps } from '../../navigation/routes';
import { signUp } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { FormTextField } from '../../ui/FormTextField';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD, NEXT_FIELD_KEY } from './credential-fields';

const resolver = zodResolver(z.object({ email: emailSchema, password: newPasswordSchema }));

export function SignUpScreen({ navigation }: AccountScreenProps<'SignUp'>) {
  const { sendRequest, isPending, failureBanner } = useAccountRequest();
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });
  const submitForm = form.handleSubmit(async (credentials) => {
    if (await sendRequest(signUp(credentials))) navigation.navigate('VerifyEmail', credentials);
  });

  return (
    <DetailScreen
      title="Create your account"
      subtitle="It keeps your history safe if you lose or change your phone."
      footer={<Button label="Continue" isLoading={isPending} onPress={submitForm} />}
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
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
    </DetailScreen>
  );
}
