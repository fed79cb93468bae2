import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { AgeField } from '@/components/schedule-editor/AgeField';
import { ReasonField } from '@/components/schedule-editor/ReasonField';
import { SessionDateFields } from '@/components/schedule-editor/SessionDateFields';
import { SessionTimeFields } from '@/components/schedule-editor/SessionTimeFields';
import { SessionTitleFields } from '@/components/schedule-editor/SessionTitleFields';
import { SuggestedTextField } from '@/components/schedule-editor/SuggestedTextField';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { useToday } from '@/hooks/core/useToday';
import { type SessionDraft, useSessionForm } from '@/hooks/manager/useSessionForm';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface SessionEditorProps {
  rink: Rink;
  draft: SessionDraft;
}

function SessionEditor({ rink, draft }: SessionEditorProps): ReactElement {
  const today = useToday(rink.timeZone);
  const { form, sheetNames, overlapWarning, mutation, submitForm } = useSessionForm(rink, draft);
  const isEditing = draft.sessionId !== undefined;

  return (
    <FormScreen
      submitCount={form.formState.submitCount}
      footer={
        <SubmitBar
          label={isEditing ? 'Save changes' : 'Publish session'}
          mutation={mutation}
          validationMessage={form.formState.errors.details && 'Check the marked fields above.'}
          onPress={submitForm}
        />
      }
    >
      <ScreenHeader title={isEditing ? 'Edit session' : 'Add session'} subtitle={rink.name} />
      <SessionTitleFields form={form} />
      <SessionTimeFields form={form} />
      <SessionDateFields form={form} today={today} />
      <SuggestedTextField
        control={form.control}
        name="details.sheetName"
        label="Sheet (optional)"
        placeholder="If you have more than one"
        autoCapitalize="words"
        suggestions={sheetNames}
      />
      {overlapWarning && <Banner icon="warning-outline" {...overlapWarning} />}
      <ButtonRow>
        <AgeField form={form} name="details.minAge" label="Youngest age" />
        <AgeField form={form} name="details.maxAge" label="Oldest age" />
      </ButtonRow>
      <FormTextField
        control={form.control}
        name="details.priceNote"
        label="Price (optional)"
        placeholder="$12, goalies free"
      />
      {isEditing && <ReasonField control={form.control} name="reason" />}
    </FormScreen>
  );
}

export function SessionFormScreen({ route }: RootScreenProps<'SessionForm'>): ReactElement {
  const { rinkId, ...draft } = route.params;

  return (
    <ManagedRinkLoader rinkId={rinkId}>
      {(rink) => <SessionEditor rink={rink} draft={draft} />}
    </ManagedRinkLoader>
  );
}
