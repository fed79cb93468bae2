import type { Report } from '@fresh-sheet/domain/reports/report';
import { SUB_STATUS_LABELS } from '@fresh-sheet/domain/reports/reportLabels';
import type { PropsWithChildren, ReactElement } from 'react';
import { Tag, TagRow } from '@/components/ui/Tag';

interface ReportTagsProps extends PropsWithChildren {
  report: Pick<Report, 'isOfficial' | 'subStatus'>;
}

export function ReportTags({ report, children }: ReportTagsProps): ReactElement | null {
  const { isOfficial, subStatus } = report;

  if (!isOfficial && subStatus.length === 0 && !children) return null;

  return (
    <TagRow>
      {isOfficial && <Tag label="Official" variant="accent" icon="checkmark-circle" />}
      {subStatus.map((value) => (
        <Tag
          key={value}
          label={SUB_STATUS_LABELS[value]}
          variant={value === 'closed' ? 'danger' : 'neutral'}
        />
      ))}
      {children}
    </TagRow>
  );
}
