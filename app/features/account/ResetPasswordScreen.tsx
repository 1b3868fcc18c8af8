import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { codeSchema, newPasswordSchema } from '../../../core/api/credentials';
import { useAccountRequest } from '../../components/use-account-request';
import type { AccountScreenProps } from '../../navigation/routes';
import { requestPasswordReset, resetPassword } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { FormTextField } from '../../ui/FormTextField';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from './credential-fields';
import { ResendCodeButton } from './ResendCodeButton';

const resolver = zodResolver(z.object({ code: codeSchema, password: newPasswordSchema }));

export function ResetPasswordScreen({ route }: AccountScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { sendRequest, isPending, failureBanner } = useAccountRequest();
  const form = useForm({ resolver, defaultValues: { code: '', password: '' } });
  const submitForm = form.handleSubmit((values) =>
    sendRequest(resetPassword({ email, ...values })),
  );

  return (
    <DetailScreen
      title="Choose a new password"
      subtitle={`If ${email} has an account, a code is on its way there.`}
      footer={<Button label="Save and sign in" isLoading={isPending} onPress={submitForm} />}
    >
      {failureBanner}
      <FormTextField {...CODE_FIELD} control={form.control} name="code" />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        label="New password"
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton resendCode={() => sendRequest(requestPasswordReset(email))} />
    </DetailScreen>
  );
}
