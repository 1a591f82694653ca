import type { ItemOf } from '@reseller/core/api';
import type { Mapping } from './layout.ts';
import type { FileRecord } from './text.ts';

export type Reason = NonNullable<ItemOf<'GET /admin/imports/{id}/rows'>['reason']>;

/** The filled cell that a field is read from. */
export interface Cell {
  column: string;
  text: string;
  decimalMark: Mapping['decimalMark'];
}

/** A row's problem. It is no Error, because a file may hold a million and needs the stack of none. */
export class Skip {
  readonly reason: Reason;
  readonly detail: string;
  constructor(reason: Reason, detail: string) {
    this.reason = reason;
    this.detail = detail;
  }
}

export const quoted = ({ column, text }: Cell) => `"${text.slice(0, 40).toWellFormed()}" in ${column}`;

/** A record, read through a mapping. Of a field's columns, the first that is filled counts. */
export class Fields {
  readonly #record: FileRecord;
  readonly #mapping: Mapping;
  constructor(record: FileRecord, mapping: Mapping) {
    this.#record = record;
    this.#mapping = mapping;
  }

  #cellAmong(columns: string[] = []): Cell | undefined {
    const { cells, numbers } = this.#record;
    for (const column of columns) {
      const text = cells.get(column)?.[0];
      if (text) return { column, text, decimalMark: numbers?.has(column) ? '.' : this.#mapping.decimalMark };
    }
    return undefined;
  }

  first(columns: string[] | undefined): string {
    return this.#cellAmong(columns)?.text ?? '';
  }

  cell(field: string): Cell | undefined {
    return this.#cellAmong(this.#mapping.fields[field]);
  }

  text(field: string): string {
    return this.first(this.#mapping.fields[field]);
  }

  within(field: string, mostCharacters: number): string | undefined {
    const text = this.text(field);
    if (text.length <= mostCharacters) return text || undefined;
    throw new Skip('too_long', `The ${field} is longer than ${mostCharacters} characters.`);
  }
}
