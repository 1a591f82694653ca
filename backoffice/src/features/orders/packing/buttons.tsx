import { Button } from '@mantine/core';
import { Download, Printer } from 'lucide-react';
import { useHref } from 'react-router';
import { api, isRefusal } from '../../../api/index.ts';
import { WordedError } from '../../../i18n/index.ts';
import { ActionButton, saveFile } from '../../../ui/index.ts';
import type { OrderRow } from '../columns.tsx';
import { t } from '../words.ts';

export const PAPERS = ['pick-list', 'slips', 'labels'] as const;

/** Opens a tab of its own, so that the queue keeps its selection. */
export function PrintButton({ paper, ids }: { paper: (typeof PAPERS)[number]; ids: string[] }) {
  const href = useHref(`/print/${paper}#${ids.join(',')}`);
  return (
    <Button
      variant="default"
      size="xs"
      leftSection={<Printer size={14} />}
      disabled={ids.length === 0}
      onClick={() => open(href)}
    >
      {t(paper)}
    </Button>
  );
}

export function PlatformLabelButton({ order: { id, number, platform } }: { order: OrderRow }) {
  async function download() {
    const label = await api('GET /admin/orders/{id}/label', { params: { id } }).catch((error: unknown) => {
      throw isRefusal(error, 'not_found') ? new WordedError(t('noPlatformLabel')) : error;
    });
    const isPdf = (await label.slice(0, 4).text()) === '%PDF';
    saveFile(label, `${number}.${isPdf ? 'pdf' : 'zpl'}`);
  }
  return (
    platform && (
      <ActionButton size="xs" leftSection={<Download size={14} />} act={download}>
        {t('platformLabel')}
      </ActionButton>
    )
  );
}
