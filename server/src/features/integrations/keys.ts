import { ApiError, type FieldProblems } from '@reseller/core';
import type { Connector } from '../../platforms/connector.ts';
import type { Keys } from './connection.ts';

/** The saved keys with the typed ones laid over them. Empty text clears an optional field, and keeps any other. */
export function mergeKeys({ keyFields }: Connector, saved: Keys, typed: Keys): Keys {
  const problems: FieldProblems = {};
  const keys: Keys = {};
  for (const name of Object.keys(typed)) {
    if (!keyFields.some((field) => field.name === name)) problems[`keys.${name}`] = 'unexpected';
  }
  for (const { name, optional, pattern } of keyFields) {
    const value = optional ? (typed[name] ?? saved[name]) : typed[name] || saved[name];
    // Keys travel in headers, which a line break would end.
    if (value && (/\p{Cc}/u.test(value) || pattern?.test(value) === false)) problems[`keys.${name}`] = 'invalid';
    else if (value) keys[name] = value;
    else if (!optional) problems[`keys.${name}`] = 'required';
  }
  const wrong = Object.entries(problems).map(([field, problem]) => `"${field}" is ${problem}`);
  if (wrong.length > 0) throw new ApiError('invalid_input', wrong.join('; '), problems);
  return keys;
}
