import type { Definition, Service } from '../simulator.ts';

export const services: Record<string, Definition<unknown, Service>> = {};
