import { DialogButton, FilterChips, Page, Sheet, useFilter } from '../../ui/index.ts';
import { Feeds } from './Feeds.tsx';
import { RunTable } from './RunTable.tsx';
import { UploadForm } from './UploadForm.tsx';
import { t } from './words.ts';

export default function ImportsPage() {
  const filter = useFilter('show', ['all', 'held'], t);
  const upload = (
    <DialogButton variant="filled" label={t('upload')}>
      <UploadForm />
    </DialogButton>
  );
  return (
    <Page title={t('imports')} actions={upload}>
      <Feeds />
      <Sheet title={t('history')} actions={<FilterChips {...filter} />} flush>
        <RunTable show={filter.value} />
      </Sheet>
    </Page>
  );
}
