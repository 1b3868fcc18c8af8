import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { currentPasswordSchema, newPasswordSchema } from '../../../core/api/credentials';
import { useAccountRequest } from '../../components/use-account-request';
import type { MainScreenProps } from '../../navigation/routes';
import { changePassword } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField } from '../../ui/FormTextField';
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD, NEXT_FIELD_KEY } from './credential-fields';

const resolver = zodResolver(
  z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
);

export function ChangePasswordScreen({ navigation }: MainScreenProps<'ChangePassword'>) {
  const [isChanged, setIsChanged] = useState(false);
  const { sendRequest, isPending, failureBanner } = useAccountRequest({
    invalid_credentials: 'That isn’t your current password.',
    unreachable: 'Can’t reach your account. Check your connection and try again.',
  });
  const form = useForm({ resolver, defaultValues: { currentPassword: '', newPassword: '' } });
  const submitForm = form.handleSubmit(async (change) => {
    if (await sendRequest(changePassword(change))) setIsChanged(true);
  });

  if (isChanged) {
    return (
      <DetailScreen footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon={Check}
          title="Password changed"
          body="You’re still signed in here. Any other phone will ask for the new password."
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title="Change password"
      footer={<Button label="Change password" isLoading={isPending} onPress={submitForm} />}
    >
      {failureBanner}
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        {...NEXT_FIELD_KEY}
        label="Current password"
        control={form.control}
        name="currentPassword"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        label="New password"
        control={form.control}
        name="newPassword"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </DetailScreen>
  );
}
