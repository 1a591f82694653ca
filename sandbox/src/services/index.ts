import type { Definition, Service } from '../simulator.ts';
import { expo } from './expo.ts';
import { iyzico } from './iyzico.ts';

export const services: Record<string, Definition<unknown, Service>> = { expo, iyzico };
