import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import type { Database } from '../database/Database';
import { DatabaseContext } from '../database/DatabaseContext';
import { openDatabase } from '../database/openDatabase';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { createStores, type Stores } from '../stores/createStores';
import { StoresContext } from '../stores/StoresContext';

interface AppData {
  database: Database;
  stores: Stores;
  queryClient: QueryClient;
}

async function loadAppData(services: Services): Promise<AppData> {
  const [database, stores] = await Promise.all([
    services.openSqlConnection().then(connection => openDatabase(connection)),
    createStores(services),
  ]);
  // Only this app writes the data, so a query stays fresh until a write invalidates it.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  return { database, stores, queryClient };
}

/** Opens the database and the stores behind the splash screen. A failure deletes nothing. */
export default function DataProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const [appData, setAppData] = useState<AppData | 'loading' | 'failed'>(
    'loading',
  );

  const startApp = useCallback(
    () =>
      loadAppData(services)
        .then(setAppData, () => setAppData('failed'))
        .then(() => services.device.hideSplashScreen()),
    [services],
  );

  useEffect(() => {
    startApp();
  }, [startApp]);

  if (appData === 'loading') {
    return null;
  }
  if (appData === 'failed') {
    return <RecoveryScreen cause="startup" onRetry={startApp} />;
  }
  return (
    <DatabaseContext value={appData.database}>
      <StoresContext value={appData.stores}>
        <QueryClientProvider client={appData.queryClient}>
          {children}
        </QueryClientProvider>
      </StoresContext>
    </DatabaseContext>
  );
}
