#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { launch, toolsFor } from './launch.mjs';

const args = process.argv.slice(2);
launch(toolsFor(args), fileURLToPath(new URL('../dist/main.js', import.meta.url)), args);
