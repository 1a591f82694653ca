import { ApiError } from '@reseller/core';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../i18n/index.ts';
import { type } from './rules.ts';

type Fields = Record<string, string | boolean>;
type Errors<Values> = Partial<Record<keyof Values, string>>;

interface FormOptions<Values extends Fields, Output> {
  /** An arktype object with one rule for each field. It may be rebuilt when a limit changes. */
  schema: { infer: Output; inferIn: Values } & ((values: unknown) => unknown);
  initial: NoInfer<Values>;
  /** Gets the checked values. What it throws is shown, and the form keeps what was typed. */
  onSubmit: (output: Output) => Promise<unknown>;
}

function errorsIn<Values>(result: unknown): Errors<Values> {
  if (!(result instanceof type.errors)) return {};
  return Object.fromEntries(result.issues.map(({ path, message }) => [path[0], message])) as Errors<Values>;
}

/** The server names a field by its path: `recipient.phone` is the form's `phone`. */
function refusalsIn<Values extends Fields>(error: unknown, values: Values): Errors<Values> {
  const problems = error instanceof ApiError ? Object.entries(error.fields ?? {}) : [];
  const worded = problems.map(([path, problem]) => [
    path.slice(path.lastIndexOf('.') + 1),
    t([`problems.${problem}`, 'problems.invalid']),
  ]);
  return Object.fromEntries(worded.filter(([name = '']) => name in values));
}

/** A field is checked when it is left, from then on as it changes, and on submit. */
export function useForm<Values extends Fields, Output>({ schema, initial, onSubmit }: FormOptions<Values, Output>) {
  const [values, setValues] = useState<Values>(initial);
  const [saved, setSaved] = useState<Values>(initial);
  const [visited, setVisited] = useState<readonly (keyof Values)[]>([]);
  const [refused, setRefused] = useState<Errors<Values>>({});
  const [error, setError] = useState<unknown>(null);
  const [submitting, setSubmitting] = useState(false);
  // State lags a render behind, which is time enough for a second tap.
  const inFlight = useRef(false);

  const result = schema(values);
  const errors = errorsIn<Values>(result);
  const output = result instanceof type.errors ? undefined : (result as Output);

  function set<Name extends keyof Values>(name: Name, value: Values[Name]) {
    setValues((current) => ({ ...current, [name]: value }));
    setRefused((current) => ({ ...current, [name]: undefined }));
  }

  function reset(next: Values = initial) {
    setValues(next);
    setSaved(next);
    setVisited([]);
    setRefused({});
    setError(null);
  }

  async function submit() {
    if (inFlight.current) return;
    setVisited(Object.keys(values));
    Keyboard.dismiss();
    if (output === undefined) return;
    inFlight.current = true;
    setSubmitting(true);
    setRefused({});
    setError(null);
    try {
      await onSubmit(output);
      // Unless `onSubmit` has reset the form, what was sent is now what is saved.
      setSaved((current) => (current === saved ? values : current));
    } catch (failure) {
      const refusals = refusalsIn(failure, values);
      setRefused(refusals);
      if (Object.keys(refusals).length === 0) setError(failure);
    } finally {
      inFlight.current = false;
      setSubmitting(false);
    }
  }

  return {
    values,
    /** The checked values, while every field is valid. */
    output,
    /** A failure that belongs to no field, for `<ErrorNotice>` above the button. */
    error,
    submitting,
    /** Something was typed that is neither saved nor being saved. */
    dirty: !submitting && Object.keys(values).some((name) => values[name] !== saved[name]),
    set,
    reset,
    submit,
    /** The props of a `TextField`, `AmountField`, `DateField` or `SwitchRow`. */
    field: <Name extends keyof Values>(name: Name) => ({
      value: values[name],
      onChange: (value: Values[Name]) => set(name, value),
      onBlur: () => setVisited((names) => (names.includes(name) ? names : [...names, name])),
      error: refused[name] ?? (visited.includes(name) ? errors[name] : undefined),
    }),
  };
}
