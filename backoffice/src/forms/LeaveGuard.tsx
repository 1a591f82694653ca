import { Button, Group, Modal } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';
import { common } from '../i18n/index.ts';

/** Asks before unsaved typing is left behind. A page can hold one. */
export function LeaveGuard({ isDirty }: { isDirty(): boolean }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname && isDirty(),
  );
  useBeforeUnload((event) => isDirty() && event.preventDefault());
  return (
    <Modal opened={blocker.state === 'blocked'} onClose={() => blocker.reset?.()} title={common('leaveTitle')}>
      <Group justify="end" gap="xs">
        <Button variant="subtle" color="negative" onClick={() => blocker.proceed?.()}>
          {common('leave')}
        </Button>
        <Button data-autofocus onClick={() => blocker.reset?.()}>
          {common('stay')}
        </Button>
      </Group>
    </Modal>
  );
}
