import { SUB_STATUSES_BY_SURFACE } from '@fresh-sheet/domain/reports/report';
import { REPORT_NOTE_MAX_LENGTH } from '@fresh-sheet/domain/reports/reportContracts';
import { SUB_STATUS_LABELS } from '@fresh-sheet/domain/reports/reportLabels';
import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import { SURFACE_NOUNS } from '@fresh-sheet/domain/rinks/rinkLabels';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { RatingInput } from '@/components/reports/RatingInput';
import { ReportPhotoField } from '@/components/reports/ReportPhotoField';
import { ActiveRinkLoader } from '@/components/rinks/ActiveRinkLoader';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MultiSelectChips } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useReportForm } from '@/hooks/reports/useReportForm';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import type { ReportDraftValues } from '@/lib/stores/reportDraft';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface ReportFormProps {
  rink: RinkDetail;
  recoveredValues?: ReportDraftValues;
}

function ReportForm({ rink, recoveredValues }: ReportFormProps): ReactElement {
  const { form, submitForm, cooldownMessage, errorMessage } = useReportForm(rink, recoveredValues);

  return (
    <FormScreen
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={`Send report · +${REWARDS.report.points} points`}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <ScreenHeader title="File report" subtitle={rink.name} />
      {cooldownMessage && !errorMessage && (
        <Banner icon="time-outline" title="You just reported here" message={cooldownMessage} />
      )}
      <Controller
        control={form.control}
        name="rating"
        render={({ field, fieldState }) => (
          <RatingInput
            question={`How's the ${SURFACE_NOUNS[rink.surface]}?`}
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Field label="What did you see?">
        <Controller
          control={form.control}
          name="subStatus"
          render={({ field }) => (
            <MultiSelectChips
              options={SUB_STATUSES_BY_SURFACE[rink.surface]}
              getLabel={(subStatus) => SUB_STATUS_LABELS[subStatus]}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Anything the next skater should know?"
        multiline
        characterLimit={REPORT_NOTE_MAX_LENGTH}
      />
      <ReportPhotoField rinkId={rink.id} form={form} isRecovered={Boolean(recoveredValues)} />
    </FormScreen>
  );
}

export function ReportFormScreen({ route }: RootScreenProps<'ReportForm'>): ReactElement {
  const { rinkId, recoveredValues } = route.params;

  return (
    <ActiveRinkLoader rinkId={rinkId}>
      {(rink) => <ReportForm rink={rink} recoveredValues={recoveredValues} />}
    </ActiveRinkLoader>
  );
}
