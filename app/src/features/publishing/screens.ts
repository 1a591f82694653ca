import type { Screens } from '../../navigation/routes.ts';
import { JobScreen } from './JobScreen.tsx';
import { JobsScreen } from './JobsScreen.tsx';
import { PublishScreen } from './PublishScreen.tsx';

export const publishingScreens = { Publish: PublishScreen, Jobs: JobsScreen, Job: JobScreen } satisfies Screens;
