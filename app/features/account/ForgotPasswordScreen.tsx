import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '../../../core/api/credentials';
import { useAccountRequest } from '../../components/use-account-request';
import type { AccountScreenProps } from '../../navigation/routes';
import { requestPasswordReset } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { FormTextField } from '../../ui/FormTextField';
import { EMAIL_FIELD } from './credential-fields';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function ForgotPasswordScreen({ navigation, route }: AccountScreenProps<'ForgotPassword'>) {
  const { sendRequest, isPending, failureBanner } = useAccountRequest();
  const form = useForm({ resolver, defaultValues: route.params });
  const submitForm = form.handleSubmit(async ({ email }) => {
    if (await sendRequest(requestPasswordReset(email))) {
      navigation.navigate('ResetPassword', { email });
    }
  });

  return (
    <DetailScreen
      title="Reset your password"
      subtitle="We’ll email you a code."
      footer={<Button label="Send code" isLoading={isPending} onPress={submitForm} />}
    >
      {failureBanner}
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        onSubmitEditing={submitForm}
      />
    </DetailScreen>
  );
}
