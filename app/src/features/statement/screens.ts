import type { Screens } from '../../navigation/routes.ts';
import { StatementScreen } from './StatementScreen.tsx';

export const statementScreens = { Statement: StatementScreen } satisfies Screens;
