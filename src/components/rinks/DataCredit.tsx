import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/spacing';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';

type Credit = NonNullable<Rink['source']>['credits'][number];

const COMMUNITY_CREDIT: Credit = { text: 'Fresh Sheet community', url: null };

function CreditLine({ text, url }: Credit): ReactElement {
  const openUrl = useOpenUrl();
  const line = (
    <AppText variant="caption" color="foregroundMuted" align="center">
      Rink data:{' '}
      <AppText variant="caption" color={url ? 'link' : 'foregroundMuted'}>
        {text}
      </AppText>
    </AppText>
  );

  if (!url) return line;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      {line}
    </Touchable>
  );
}

/** The attribution that each source's licence requires. A rink with no source is a member's. */
export function DataCredit({ source }: Pick<Rink, 'source'>): ReactElement {
  const credits = source?.credits ?? [COMMUNITY_CREDIT];

  return (
    <View>
      {credits.map((credit) => (
        <CreditLine key={credit.text} {...credit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
