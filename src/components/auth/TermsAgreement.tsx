import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/spacing';
import { useOpenWebPage } from '@/hooks/core/useOpenWebPage';

interface TermsAgreementProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function TermsAgreement({ isAccepted, onChange }: TermsAgreementProps): ReactElement {
  const openWebPage = useOpenWebPage();

  return (
    <View>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          label="I agree to the terms of use"
          description="I'm 13 or older, and I won't post anything abusive."
          isChecked={isAccepted}
          onPress={() => onChange(!isAccepted)}
        />
      </RowGroup>
      <View style={styles.links}>
        <LinkButton role="link" label="Terms of use" onPress={() => openWebPage('terms')} />
        <LinkButton role="link" label="Privacy policy" onPress={() => openWebPage('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
});
