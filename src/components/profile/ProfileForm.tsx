import { profileFormSchema } from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useSaveProfile } from '@/hooks/auth/useSaveProfile';
import { useCloseForm } from '@/hooks/core/useCloseForm';
import { HomeTownField } from './HomeTownField';

interface ProfileFormProps {
  user: User;
}

export function ProfileForm({ user }: ProfileFormProps): ReactElement {
  const { displayName, homeTown, homeLat, homeLng } = user;
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, home: { homeTown, homeLat, homeLng } },
  });
  const { field: homeField } = useController({ control, name: 'home' });
  const closeForm = useCloseForm(formState.isDirty);
  const mutation = useSaveProfile(user);

  const submitForm = handleSubmit((fields) =>
    mutation.mutate(fields, { onSuccess: () => closeForm('Profile saved') }),
  );

  return (
    <FormScreen footer={<SubmitBar label="Save" mutation={mutation} onPress={submitForm} />}>
      <View style={styles.avatar}>
        <Avatar name={watch('displayName')} size="large" />
      </View>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="A new name also shows on what you've already posted."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <HomeTownField value={homeField.value} onChange={homeField.onChange} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});
