import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ReportDraftValues } from '@/lib/stores/reportDraft';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { MyReportsScreen } from '@/screens/profile/MyReportsScreen';
import { ReportFormScreen } from '@/screens/rinks/ReportFormScreen';
import { ReportsScreen } from '@/screens/rinks/ReportsScreen';

export type ReportRouteParams = {
  Reports: { rinkId: string };
  ReportForm: { rinkId: string; recoveredValues?: ReportDraftValues };
  MyReports: undefined;
};

export const REPORT_ROUTE_PATHS: PathConfigMap<ReportRouteParams> = {
  Reports: APP_PATHS.reports,
  MyReports: 'my/reports',
};

export function renderReportRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Reports" component={ReportsScreen} options={{ title: 'Reports' }} />
      <RootStack.Screen
        name="ReportForm"
        component={ReportFormScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'File report' }}
      />
      <RootStack.Screen
        name="MyReports"
        component={MyReportsScreen}
        options={{ title: 'My reports' }}
      />
    </RootStack.Group>
  );
}
