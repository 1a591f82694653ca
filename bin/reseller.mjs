#!/usr/bin/env node
import { launch, toolsFor } from './launch.mjs';

const args = process.argv.slice(2);
launch(toolsFor(args), args);
