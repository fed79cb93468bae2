import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useOpenWebPage } from '@/hooks/core/useOpenWebPage';

const WEB_PAGE_ROWS = [
  { path: 'support', icon: 'help-circle-outline', label: 'Help and support' },
  { path: 'terms', icon: 'document-text-outline', label: 'Terms of use' },
  { path: 'privacy', icon: 'lock-closed-outline', label: 'Privacy policy' },
] as const;

export function HelpSection(): ReactElement {
  const { navigate } = useNavigation();
  const openWebPage = useOpenWebPage();

  return (
    <Section title="Fresh Sheet">
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          label="About and data credits"
          onPress={() => navigate('About')}
        />
        {WEB_PAGE_ROWS.map(({ path, ...rowProps }) => (
          <ListRow
            key={path}
            {...rowProps}
            trailingIcon="open-outline"
            onPress={() => openWebPage(path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
