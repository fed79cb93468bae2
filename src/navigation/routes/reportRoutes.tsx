import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';

export type ReportRouteParams = {
  Reports: { rinkId: string };
  ReportForm: { rinkId: string };
  MyReports: undefined;
};

export const REPORT_ROUTE_PATHS: PathConfigMap<ReportRouteParams> = { Reports: APP_PATHS.reports };

export function renderReportRoutes(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
