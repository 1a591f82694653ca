import type { ComponentType } from 'react';
import { Screen } from '../ui/index.ts';
import { NoDataYet } from '../ui/QueryView.tsx';
import { useScreens } from './useScreens';

/** Stands for any screen but the dashboard, so that their code and libraries do not hold up the start. */
export function LaterScreen(props: { route: { name: string } }) {
  const query = useScreens();
  // `Screens` has already matched each component with its route's parameters.
  const Loaded = (query.data as Record<string, ComponentType<typeof props>> | undefined)?.[props.route.name];
  if (Loaded) return <Loaded {...props} />;
  return (
    <Screen>
      <NoDataYet query={query} />
    </Screen>
  );
}
