import { useState } from 'react';
import { AppContext } from './src/hooks';
import { AppShell } from './src/navigation';
import { createStores } from './src/store';

export function App({ services }) {
  const [launchTime] = useState(Date.now);
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <AppContext value={context}>
      <AppShell launchTime={launchTime} />
    </AppContext>
  );
}
