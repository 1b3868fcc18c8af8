import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { codeSchema } from '../../../core/api/credentials';
import { useAccountRequest } from '../../components/use-account-request';
import type { AccountScreenProps } from '../../navigation/routes';
import { signUp, verifyEmail } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { FormTextField } from '../../ui/FormTextField';
import { CODE_FIELD } from './credential-fields';
import { ResendCodeButton } from './ResendCodeButton';

const resolver = zodResolver(z.object({ code: codeSchema }));

export function VerifyEmailScreen({ route }: AccountScreenProps<'VerifyEmail'>) {
  const credentials = route.params;
  const { sendRequest, isPending, failureBanner } = useAccountRequest();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const submitForm = form.handleSubmit(({ code }) =>
    sendRequest(verifyEmail({ ...credentials, code })),
  );

  return (
    <DetailScreen
      title="Check your email"
      subtitle={`We wrote to ${credentials.email}. Enter the code from that message.`}
      footer={<Button label="Verify" isLoading={isPending} onPress={submitForm} />}
    >
      {failureBanner}
      <FormTextField
        {...CODE_FIELD}
        control={form.control}
        name="code"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton resendCode={() => sendRequest(signUp(credentials))} />
    </DetailScreen>
  );
}
