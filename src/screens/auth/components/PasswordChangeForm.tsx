import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { showSuccessToast } from '@/components/overlay/toasts';
import { getErrorMessage } from '@/constants/errorMessages';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { useRuntime } from '@/hooks/useRuntime';
import { getErrorCode } from '@/services/api/errors';
import type { User } from '@/types/api';

import { PasswordInput } from './PasswordInput';

const MIN_PASSWORD_LENGTH = 10;

const passwordSchema = z
  .object({
    currentPassword: z.string().min(1, 'Enter this password'),
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
  })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    path: ['newPassword'],
    message: 'Choose a different password',
  });

export function PasswordChangeForm(props: { user: User; onChanged?(): void }): ReactElement {
  const { user, onChanged } = props;
  const { account } = useRuntime();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const currentLabel = user.mustChangePassword ? 'Temporary password' : 'Current password';
  const fields = [
    { name: 'currentPassword', label: currentLabel, autoComplete: 'current-password' },
    {
      name: 'newPassword',
      label: 'New password',
      autoComplete: 'new-password',
      hint: `${MIN_PASSWORD_LENGTH} or more characters`,
    },
  ] as const;

  const changePassword = handleSubmit(async (request) => {
    try {
      await account.changePassword(user.id, request);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'invalid_credentials')
        setError('currentPassword', { message: 'Check this password' });
      else setError('root', { message: getErrorMessage(code) });
      return;
    }
    showSuccessToast('Password changed');
    onChanged?.();
  });

  return (
    <>
      {fields.map(({ name, ...inputProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <PasswordInput
              {...inputProps}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
      {formState.errors.root && (
        <Notice
          tone="red"
          icon={CircleAlert}
          title="Password not changed"
          message={formState.errors.root.message}
        />
      )}
      <Button label="Save password" isLoading={formState.isSubmitting} onPress={changePassword} />
    </>
  );
}
