import { Button, type ButtonProps, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';
import { describeError } from '../i18n/index.ts';

export const announce = (message: string): void => void notifications.show({ message, color: 'positive' });

/** A write that has no form. Its refusal stays on screen until it is closed. */
export function useAction<Input = void, Reply = unknown>(
  act: (input: Input) => Promise<Reply>,
  onDone?: (reply: Reply) => void,
) {
  return useMutation({
    mutationFn: act,
    onSuccess: (reply) => onDone?.(reply),
    onError: (error) => void notifications.show({ message: describeError(error), color: 'negative', autoClose: false }),
  });
}

export function ActionButton({ act, done, ...button }: ButtonProps & { act(): Promise<unknown>; done?: string }) {
  const action = useAction(act, () => done && announce(done));
  return <Button variant="default" {...button} loading={action.isPending} onClick={() => action.mutate()} />;
}

export function saveFile(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Lets the form in a dialog close it. */
export const CloseDialog = createContext<(() => void) | undefined>(undefined);

interface DialogButtonProps extends ButtonProps {
  label: string;
  title?: string;
  width?: number;
  children: ReactNode;
}

/** Its content is mounted afresh each time that it opens. */
export function DialogButton({ label, title = label, width = 460, children, ...button }: DialogButtonProps) {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" {...button} onClick={open}>
        {label}
      </Button>
      <Modal
        opened={opened}
        onClose={close}
        title={title}
        size={width}
        closeOnClickOutside={false}
        transitionProps={{ duration: 0 }}
      >
        <CloseDialog value={close}>{children}</CloseDialog>
      </Modal>
    </>
  );
}

/** For a button in a table's row. */
export const IN_ROW = { size: 'compact-sm', variant: 'light', px: 'sm' } as const;
