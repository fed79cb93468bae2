import { profileFormSchema } from '@fresh-sheet/domain/accounts/accountContracts';
import type { User } from '@fresh-sheet/domain/accounts/user';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSaveProfile } from '@/hooks/auth/useSaveProfile';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useToast } from '@/hooks/core/useToast';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { HomeTownField } from './HomeTownField';

interface ProfileFormProps {
  user: User;
}

export function ProfileForm({ user }: ProfileFormProps): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { displayName, homeTown, homeLat, homeLng } = user;
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, home: { homeTown, homeLat, homeLng } },
  });
  const { field: homeField } = useController({ control, name: 'home' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const { mutate: saveProfile, error, isPending } = useSaveProfile(user);

  function closeForm(): void {
    playSuccessHaptic();
    showToast('Profile saved');
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((fields) => saveProfile(fields, { onSuccess: closeForm }));

  return (
    <FormScreen
      footer={
        <ActionBar errorMessage={error && getErrorMessage(error)}>
          <Button label="Save" isLoading={isPending} onPress={submitForm} />
        </ActionBar>
      }
    >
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
