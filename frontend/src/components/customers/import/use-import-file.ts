import { IMPORT_LIMITS, type ColumnMapping, type ImportPreview } from '@chairday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewImportMutation } from '../../../api/customer-import';
import { getErrorMessage } from '../../../i18n/error-messages';
import { useServices } from '../../../services/app-services';

export interface PreviewedFile {
  name: string;
  contentBase64: string;
  preview: ImportPreview;
}

export interface ImportFile {
  /** The last file that could be previewed. A failure leaves it as it was. */
  file: PreviewedFile | null;
  isLoading: boolean;
  errorMessage: string | null;
  chooseFile: () => void;
  changeMapping: (mapping: ColumnMapping) => void;
}

export function useImportFile(): ImportFile {
  const { t } = useTranslation();
  const { fileService } = useServices();
  const previewImport = usePreviewImportMutation();
  const [file, setFile] = useState<PreviewedFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function loadPreview(name: string, contentBase64: string, mapping: ColumnMapping | null): void {
    setErrorMessage(null);
    previewImport.mutate(
      { file_name: name, content_base64: contentBase64, mapping },
      {
        onSuccess: (preview) => setFile({ name, contentBase64, preview }),
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      },
    );
  }

  async function pickFile(): Promise<void> {
    const picked = await fileService.pickFile();
    if (picked === null) return;
    if (picked.byteCount > IMPORT_LIMITS.byteCount) setErrorMessage(t('refusals.file_too_large'));
    else loadPreview(picked.name, await picked.readBase64(), null);
  }

  return {
    file,
    isLoading: previewImport.isPending,
    errorMessage,
    chooseFile: () => void pickFile().catch(() => setErrorMessage(t('customers.import.readFailed'))),
    changeMapping: (mapping) => {
      if (file) loadPreview(file.name, file.contentBase64, mapping);
    },
  };
}
