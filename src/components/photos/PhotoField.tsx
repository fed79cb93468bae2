import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';
import type { PhotoSource } from '@/lib/services/deviceServices';
import { LocalPhoto } from './LocalPhoto';

const SOURCE_OPTIONS: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose photo', icon: 'images-outline' },
];

interface PhotoFieldProps {
  jpegBase64: string | null | undefined;
  errorMessage?: string;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function PhotoField({
  jpegBase64,
  errorMessage,
  onPick,
  onRemove,
}: PhotoFieldProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Field label="Photo (optional)" errorMessage={errorMessage}>
      {jpegBase64 ? (
        <View>
          <LocalPhoto jpegBase64={jpegBase64} style={styles.preview} />
          <IconButton
            icon="close"
            label="Remove photo"
            variant="overlay"
            onPress={onRemove}
            style={styles.removeButton}
          />
        </View>
      ) : (
        <ButtonRow>
          {SOURCE_OPTIONS.map(({ source, label, icon }) => (
            <Touchable
              key={source}
              onPress={() => onPick(source)}
              style={[styles.sourceButton, { borderColor: colors.switchTrackOff }]}
            >
              <Icon name={icon} size="lg" color="link" />
              <AppText variant="secondaryStrong" align="center">
                {label}
              </AppText>
            </Touchable>
          ))}
        </ButtonRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 16 / 10, borderRadius: RADII.control },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  sourceButton: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
  },
});
