import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { useProfile } from '@/hooks/useProfile';
import { profileSchema, type Profile } from '@shared/profile';
import { useUpdateProfile } from './useUpdateProfile';

interface ProfileForm {
  control: Control<Profile>;
  isDirty: boolean;
  /** Validates and stores the fields that the user changed, then calls `onSaved`. */
  submitForm: (onSaved?: () => void) => Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const [original] = useState(useProfile());
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm<Profile>({
    defaultValues: original,
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });

  async function submitForm(onSaved?: () => void): Promise<void> {
    await handleSubmit(async (values) => {
      // An unchanged field must not overwrite a change that was synced while the form was open.
      const changes = Object.entries(values).filter(
        ([name, value]) => value !== original[name as keyof Profile],
      );
      await updateProfile(Object.fromEntries(changes));
      onSaved?.();
    })();
  }

  return { control, isDirty, submitForm };
}
