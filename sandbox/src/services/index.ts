import type { Definition, Service } from '../simulator.ts';
import { expo } from './expo.ts';
import { files } from './files.ts';
import { iyzico } from './iyzico.ts';

export const services: Record<string, Definition<unknown, Service>> = { expo, files, iyzico };
