import {
  IMPORT_FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';

export interface ImportFile {
  /** New for each pick, because a corrected file comes back under the same name. */
  id: string;
  fileName: string;
  fileBase64: string;
}

interface ImportFileState {
  file: ImportFile | null;
  /** Keeps the current file when the user cancels or the new one cannot be used. */
  pickFile(): Promise<void>;
}

export function useImportFile(): ImportFileState {
  const { filePicker } = useServices();
  const { showToast } = useToast();
  const [file, setFile] = useState<ImportFile | null>(null);

  async function pickFile(): Promise<void> {
    try {
      const picked = await filePicker.pickFile();
      if (!picked) return;
      if (picked.sizeBytes > MAX_IMPORT_FILE_BYTES) {
        showToast(IMPORT_FILE_TOO_LARGE_MESSAGE, 'error');
        return;
      }
      setFile({
        id: randomUUID(),
        fileName: picked.fileName,
        fileBase64: await picked.readBase64(),
      });
    } catch {
      showToast("That file couldn't be opened. Save it to your phone and try again.", 'error');
    }
  }

  return { file, pickFile };
}
