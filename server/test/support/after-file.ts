import { afterAll } from 'vitest';
import { removePrograms } from './program.ts';

afterAll(removePrograms);
