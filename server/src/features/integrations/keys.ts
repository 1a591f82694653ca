import { ApiError, type FieldProblems } from '@reseller/core';
import type { Connector } from '../../platforms/connector.ts';
import type { Keys } from './connection.ts';

/** A saved secret never follows a change of shop, or editing a store's address would send it to the new host. */
export function mergeKeys(connector: Connector, saved: Keys | undefined, typed: Keys): Keys {
  const keys = layOver(connector, saved ?? {}, typed);
  if (!saved || connector.shopId(keys) === connector.shopId(saved)) return keys;
  const isSecret = (name: string) => connector.keyFields.some((field) => field.name === name && field.secret);
  return layOver(connector, Object.fromEntries(Object.entries(saved).filter(([name]) => !isSecret(name))), typed);
}

/** Empty text clears an optional field, and keeps any other. */
function layOver({ keyFields }: Connector, saved: Keys, typed: Keys): Keys {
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
