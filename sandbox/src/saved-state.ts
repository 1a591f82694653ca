import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';

const SAVE_EVERY_MS = 1000;

/** Keeps each simulator's state in a file, so that a restarted demo finds its shops as it left them. */
export function openSavedState(file: string | undefined) {
  const states: Map<string, unknown> = file && existsSync(file) ? deserialize(readFileSync(file)) : new Map();
  let touched = false;

  function save() {
    if (!file || !touched) return;
    touched = false;
    writeFileSync(`${file}.new`, serialize(states));
    renameSync(`${file}.new`, file);
  }

  const timer = setInterval(save, SAVE_EVERY_MS).unref();
  return {
    stateOf<State>(name: string, initialState: () => State): State {
      if (!states.has(name)) states.set(name, initialState());
      return states.get(name) as State;
    },
    save,
    touch() {
      touched = true;
    },
    close() {
      clearInterval(timer);
      save();
    },
  };
}
