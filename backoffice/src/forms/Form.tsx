import { Button, Group, Stack, Text, TextInput, type TextInputProps } from '@mantine/core';
import { type ReactNode, type RefObject, type SyntheticEvent, use } from 'react';
import { common } from '../i18n/index.ts';
import { CloseDialog, Failure } from '../ui/index.ts';
import { useWriteForm } from './use-write-form.ts';

interface FormProps {
  form: {
    element: RefObject<HTMLFormElement | null>;
    submit(event: SyntheticEvent): void;
    isSending: boolean;
    failure: unknown;
  };
  submitLabel?: string;
  danger?: boolean;
  otherActions?: ReactNode;
  children: ReactNode;
}

export function Form({ form, submitLabel = common('save'), danger, otherActions, children }: FormProps) {
  const closeDialog = use(CloseDialog);
  return (
    <form ref={form.element} onSubmit={form.submit} noValidate>
      <Stack gap="sm">
        {children}
        {form.failure ? <Failure error={form.failure} /> : null}
        <Group justify="end" gap="xs" mt={4}>
          {otherActions}
          {closeDialog && (
            <Button variant="subtle" color="muted" onClick={closeDialog}>
              {common('back')}
            </Button>
          )}
          <Button type="submit" color={danger ? 'negative' : undefined} loading={form.isSending}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

interface ConfirmProps {
  send(): Promise<unknown>;
  submitLabel: string;
  done?: string;
  danger?: boolean;
  children: ReactNode;
}

export function Confirm({ send, done, children, ...rest }: ConfirmProps) {
  const form = useWriteForm({ initialValues: {}, toBody: () => undefined, send, done });
  return (
    <Form form={form} {...rest}>
      <Text>{children}</Text>
    </Form>
  );
}

interface OneTextProps extends Omit<ConfirmProps, 'send' | 'children'> {
  /** Its name in the request. */
  field: string;
  label: string;
  hint?: string;
  initial?: string;
  optional?: boolean;
  send(text: string): Promise<unknown>;
}

/** Asks for one line of text, such as a reason or a name. */
export function OneTextForm({ field, label, hint, initial = '', optional, send, done, ...rest }: OneTextProps) {
  const form = useWriteForm({
    initialValues: { [field]: initial },
    toBody: (read) => (optional ? (read.optional(read.text, field) ?? '') : read.text(field)),
    send,
    done,
  });
  return (
    <Form form={form} {...rest}>
      <TextInput
        label={label}
        description={hint}
        autoFocus
        data-autofocus
        autoComplete="off"
        {...form.getInputProps(field)}
      />
    </Form>
  );
}

/** Typed text is never rewritten, as a number field would: the reader makes sense of it on saving. */
export function FigureInput({ unit, ...input }: TextInputProps & { unit?: '₺' | '%' }) {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      rightSection={unit && <Text c="dimmed">{unit}</Text>}
      {...input}
    />
  );
}
