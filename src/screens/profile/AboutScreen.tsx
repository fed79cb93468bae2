import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';
import { useTheme } from '@/lib/providers/ThemeProvider';

const APP_ICON = require('../../../assets/icon.png');
const APP_ICON_SIZE = 88;

const DATA_CREDITS = [
  {
    label: '© OpenStreetMap contributors',
    description: 'Rink locations and time zone borders, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { label: '© Mapbox', description: 'The map', url: 'https://www.mapbox.com/about/maps' },
  {
    label: 'GeoNames',
    description: 'Town names, under CC BY 4.0',
    url: 'https://www.geonames.org',
  },
];

export function AboutScreen(): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen>
      <View style={styles.identity}>
        <Image
          source={APP_ICON}
          aria-hidden
          style={[styles.icon, { borderColor: colors.divider }]}
        />
        <AppText role="heading" variant="heading">
          Fresh Sheet
        </AppText>
        <AppText color="foregroundMuted">Version {Constants.expoConfig?.version}</AppText>
      </View>
      <Banner
        variant="neutral"
        icon="snow-outline"
        title="Reports come from skaters"
        message="They tell you how the ice skates, not whether it will hold you. Follow posted signs and check for yourself."
      />
      <Section title="Data credits">
        <RowGroup>
          {DATA_CREDITS.map(({ url, ...rowProps }) => (
            <ListRow
              key={url}
              {...rowProps}
              trailingIcon="open-outline"
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary" color="foregroundMuted">
          Other listings come from government open data, rink managers and skaters. An imported rink
          names its source at the foot of its page.
        </AppText>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.sm },
  icon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: SIZES.border,
  },
});
