import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RinkArt } from '@/components/ui/RinkArt';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/spacing';

export interface GuestInvitationProps {
  title: string;
  message: string;
  benefits?: readonly { icon: IconName; label: string; description: string }[];
}

/** Shows a guest what an account offers, with the sign-in button. */
export function GuestInvitation({ title, message, benefits }: GuestInvitationProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.invitation}>
      <Card style={styles.card}>
        <View style={styles.art}>
          <RinkArt tint="indoor" crop="hero" />
        </View>
        <View style={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="foregroundMuted">{message}</AppText>
          <Button
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
            style={styles.button}
          />
          <AppText variant="secondary" color="foregroundMuted" align="center">
            Free to join. No password needed.
          </AppText>
        </View>
      </Card>
      {benefits && (
        <RowGroup>
          {benefits.map((benefit) => (
            <ListRow key={benefit.label} {...benefit} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: SPACING.md },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  art: { aspectRatio: 2.7 },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  button: { marginTop: SPACING.sm },
});
