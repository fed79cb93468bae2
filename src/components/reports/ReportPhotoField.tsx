import type { ReportFormValues } from '@fresh-sheet/domain/reports/reportContracts';
import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { type UseFormReturn, useController } from 'react-hook-form';
import { PhotoField } from '@/components/photos/PhotoField';
import { useToast } from '@/hooks/core/useToast';
import { usePickPhoto } from '@/hooks/photos/usePickPhoto';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { PhotoSource } from '@/lib/services/deviceServices';
import { reportDraftAtom } from '@/lib/stores/reportDraft';

interface ReportPhotoFieldProps {
  rinkId: string;
  form: UseFormReturn<ReportFormValues>;
  /** True when the form was reopened after the system closed the app during a pick. */
  isRecovered: boolean;
}

export function ReportPhotoField({
  rinkId,
  form,
  isRecovered,
}: ReportPhotoFieldProps): ReactElement {
  const { control, getValues, setValue } = form;
  const { photoPicker } = useServices();
  const { showToast } = useToast();
  const pickPhoto = usePickPhoto();
  const setDraft = useSetAtom(reportDraftAtom);
  const { field, fieldState } = useController({ control, name: 'photoBase64' });

  useEffect(() => {
    if (!isRecovered) return;
    photoPicker.recoverPendingPhoto().then(
      (result) => result.status === 'picked' && setValue('photoBase64', result.jpegBase64),
      () => showToast("Your photo couldn't be added. Try again.", 'error'),
    );
  }, [isRecovered, photoPicker, setValue, showToast]);

  async function addPhoto(source: PhotoSource): Promise<void> {
    setDraft({ rinkId, values: getValues() });
    field.onChange(await pickPhoto(source));
    setDraft(null);
  }

  return (
    <PhotoField
      jpegBase64={field.value}
      errorMessage={fieldState.error?.message}
      onPick={addPhoto}
      onRemove={() => field.onChange(null)}
    />
  );
}
