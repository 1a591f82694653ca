import type { Screens } from '../../navigation/routes.ts';
import { PriceRuleScreen } from './PriceRuleScreen.tsx';
import { PriceRulesScreen } from './PriceRulesScreen.tsx';

export const pricingScreens = { PriceRules: PriceRulesScreen, PriceRule: PriceRuleScreen } satisfies Screens;
