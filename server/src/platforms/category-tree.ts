import { type } from 'arktype';
import type { RemoteCategory } from './connector.ts';
import { id, read } from './replies.ts';

const Tree = type({ categories: 'unknown[]' });
const Branches = type({ id, name: 'string.trim', '[string]': 'unknown' }).array();

/** The categories that have none under them. A branch lists its children under `childrenKey`. */
export function leavesOf(branches: unknown, childrenKey = 'subCategories', above: string[] = []): RemoteCategory[] {
  return read(Branches, branches).flatMap((branch) => {
    const { id, name, [childrenKey]: children } = branch;
    const path = [...above, name];
    const leaves = leavesOf(children ?? [], childrenKey, path);
    return leaves.length > 0 ? leaves : { id, name, path };
  });
}

/** For a tree that comes as `{ categories }`. */
export const leavesIn = (body: unknown): RemoteCategory[] => leavesOf(read(Tree, body).categories);
