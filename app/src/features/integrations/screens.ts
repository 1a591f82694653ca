import type { Screens } from '../../navigation/routes.ts';
import { IntegrationScreen } from './IntegrationScreen.tsx';
import { IntegrationsScreen } from './IntegrationsScreen.tsx';

export const integrationsScreens = {
  Integrations: IntegrationsScreen,
  Integration: IntegrationScreen,
} satisfies Screens;
