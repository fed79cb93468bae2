import type { ReactElement } from 'react';
import { ContentBrowser } from '../components/content/ContentBrowser';
import { Page } from '../components/layout/Page';

export function ContentPage(): ReactElement {
  return (
    <Page title="Content" subtitle="What people have posted, newest first.">
      <ContentBrowser />
    </Page>
  );
}
