import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useOpenReportForm } from '@/hooks/reports/useOpenReportForm';
import { useDirections } from '@/hooks/rinks/useDirections';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';

export function RinkActionBar({ rink }: { rink: RinkDetail }): ReactElement {
  const openReportForm = useOpenReportForm(rink);
  const openDirections = useDirections();

  return (
    <ActionBar>
      {rink.status === 'active' && (
        <Button
          label="File report"
          icon={rink.surface === 'ice' ? 'snow-outline' : 'create-outline'}
          variant="secondary"
          onPress={openReportForm}
        />
      )}
      <Button label="Directions" icon="navigate" onPress={() => openDirections(rink)} />
    </ActionBar>
  );
}
