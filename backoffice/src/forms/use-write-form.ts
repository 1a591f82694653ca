import { useForm } from '@mantine/form';
import { ApiError } from '@reseller/core';
import { useMutation } from '@tanstack/react-query';
import { type SyntheticEvent, use, useRef } from 'react';
import { problemWords, WordedError } from '../i18n/index.ts';
import { announce, CloseDialog } from '../ui/index.ts';
import { createReader, type Reader } from './reader.ts';

interface WriteForm<Values, Body, Reply> {
  initialValues: Values;
  /** Fields are named as in the request, so that the server's refusals find them. */
  toBody(read: Reader, values: Values): Body;
  send(body: Body): Promise<Reply>;
  /** Announced after a save. */
  done?: string | ((reply: Reply) => string);
  onSaved?(reply: Reply): void;
}

function fieldErrorsOf(error: unknown): [path: string, words: string][] {
  if (error instanceof WordedError && error.field) return [[error.field, error.message]];
  const fields = (error instanceof ApiError && error.fields) || {};
  return Object.entries(fields).map(([path, problem]) => [path, problemWords(problem)]);
}

/** A form that ends in one write. A refusal keeps all that was typed, and a save closes the dialog round it. */
export function useWriteForm<Values extends Record<string, unknown>, Body, Reply>(
  spec: WriteForm<Values, Body, Reply>,
) {
  const form = useForm<Values>({ initialValues: spec.initialValues });
  const closeDialog = use(CloseDialog);
  const element = useRef<HTMLFormElement>(null);

  function showErrors(errors: [path: string, words: string][]) {
    form.setErrors(Object.fromEntries(errors));
    const first = errors.map(([path]) => inputAt(path)).find(Boolean);
    first?.focus();
    // Selected, so that the next scan replaces a refused one.
    if (first instanceof HTMLInputElement) first.select();
  }

  const inputAt = (path: string) => element.current?.querySelector<HTMLElement>(`[data-path="${CSS.escape(path)}"]`);

  const write = useMutation({
    mutationFn: ({ body }: { body: Body; typed: Values }) => spec.send(body),
    onSuccess(reply, { typed }) {
      // What was typed while the save was on its way is still unsaved.
      form.resetDirty(typed);
      if (spec.done) announce(typeof spec.done === 'string' ? spec.done : spec.done(reply));
      closeDialog?.();
      spec.onSaved?.(reply);
    },
    onError: (error) => showErrors(fieldErrorsOf(error)),
  });

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    // React carries a dialog's events up to the form that holds its button.
    event.stopPropagation();
    if (write.isPending) return;
    write.reset();
    const read = createReader((path) => String(form.getInputProps(path).value ?? ''));
    const typed = form.getValues();
    const body = spec.toBody(read, typed);
    showErrors(Object.entries(read.problems));
    if (Object.keys(read.problems).length === 0) write.mutate({ body, typed });
  }

  /** The edited part of a body, so that a save does not undo what a colleague or an import changed meanwhile. */
  function changedOf<Whole extends object>(body: Whole): Partial<Whole> {
    const changed = Object.entries(body).filter(([name]) => form.isDirty(name));
    // Left out of the request, an emptied field would keep its old value and seem saved.
    const [emptied] = changed.find(([, value]) => value === undefined) ?? [];
    if (emptied) throw new WordedError(problemWords('required'), emptied);
    return Object.fromEntries(changed) as Partial<Whole>;
  }

  const refusedFields = fieldErrorsOf(write.error);
  const isShownByFields = refusedFields.length > 0 && refusedFields.every(([path]) => inputAt(path));
  return {
    ...form,
    element,
    submit,
    changedOf,
    isSending: write.isPending,
    failure: isShownByFields ? null : write.error,
  };
}
