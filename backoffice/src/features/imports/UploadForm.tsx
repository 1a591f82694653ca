import { FileInput } from '@mantine/core';
import { LIMITS } from '@reseller/core';
import { FileUp } from 'lucide-react';
import { useNavigate } from 'react-router';
import { api } from '../../api/index.ts';
import { Form, useWriteForm } from '../../forms/index.ts';
import { errorWords, problemWords } from '../../i18n/index.ts';
import { type Mode, ModeChoice } from './ModeChoice.tsx';
import { t } from './words.ts';

export function UploadForm() {
  const navigate = useNavigate();
  const initialValues: { file: File | null; mode: Mode } = { file: null, mode: 'partial' };
  const form = useWriteForm({
    initialValues,
    toBody(read, { file, mode }) {
      if (!file) read.refuse('file', problemWords('required'));
      else if (file.size > LIMITS.importBytes) read.refuse('file', errorWords('too_large'));
      return { upload: file ?? new Blob(), query: { filename: file?.name, mode } };
    },
    send: (input) => api('POST /admin/imports', input),
    onSaved: ({ id }) => navigate(`/imports/${id}`),
  });
  return (
    <Form form={form} submitLabel={t('preview')}>
      <FileInput
        data-autofocus
        label={t('file')}
        placeholder={t('chooseFile')}
        description={t('fileHint', { megabytes: LIMITS.importBytes / 1_000_000 })}
        leftSection={<FileUp size={16} />}
        leftSectionPointerEvents="none"
        {...form.getInputProps('file')}
      />
      <ModeChoice {...form.getInputProps('mode')} />
    </Form>
  );
}
