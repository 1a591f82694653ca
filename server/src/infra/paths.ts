import { findPackageJSON } from 'node:module';
import { basename, dirname, join } from 'node:path';

// In a checkout the nearest package is the server workspace; in the packed program it is the root itself.
const nearest = dirname(findPackageJSON(import.meta.url) ?? '');
const root = basename(nearest) === 'server' ? dirname(nearest) : nearest;

/** A file that ships with the program, by its path in the repository. */
export const packagePath = (path: string): string => join(root, path);
