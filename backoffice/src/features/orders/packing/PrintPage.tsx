import { Button, Group, Title } from '@mantine/core';
import { useLocation, useParams } from 'react-router';
import { useRead } from '../../../api/index.ts';
import { Loaded } from '../../../ui/index.ts';
import { t } from '../words.ts';
import { PAPERS } from './buttons.tsx';
import classes from './papers.module.css';
import { Label, PickList, Slip } from './papers.tsx';

export default function PrintPage() {
  const params = useParams();
  const paper = PAPERS.find((known) => known === params.paper) ?? 'slips';
  const ids = useLocation().hash.slice(1).split(',');
  const parcels = useRead('POST /admin/orders/slips', { body: { ids } }, { staleTime: Number.POSITIVE_INFINITY });
  const Paper = paper === 'labels' ? Label : Slip;
  return (
    <main>
      <title>{t(paper)}</title>
      <Loaded query={parcels}>
        {({ items }) => (
          <>
            <Group className={classes.toolbar} justify="center" p="md">
              <Title>{t(paper)}</Title>
              <Button autoFocus onClick={() => print()}>
                {t('print')}
              </Button>
            </Group>
            {paper === 'pick-list' ? (
              <PickList parcels={items} />
            ) : (
              items.map((parcel) => <Paper key={parcel.id} {...parcel} />)
            )}
          </>
        )}
      </Loaded>
    </main>
  );
}
