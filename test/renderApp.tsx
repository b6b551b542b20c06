import { render, screen } from '@testing-library/react-native';
import type { BillingScenario } from '../dev/billing.fake';
import { insertRecords, type Records } from '../dev/insertRecords';
import App from '../src/App';
import type { ConfirmedItem } from '../src/domain/foods/types';
import { createStores } from '../src/stores/createStores';
import type { Settings } from '../src/stores/settings';
import { TODAY } from './builders/planning';
import { createFakeServices } from './fakes/services';
import { advanceTime, openTab } from './userActions';

type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

export interface AppOptions extends Records {
  /** The local time at launch. */
  now?: string;
  platform?: 'ios' | 'android';
  billing?: BillingScenario;
  settings?: Partial<Settings>;
  /** The checked rows of an unfinished scan. */
  items?: ConfirmedItem[];
  /** Statements that match it reject, from launch until the test resets `connection.failingSql`. */
  failingSql?: RegExp | null;
  /** Changes the fakes before launch. */
  configureServices?(services: FakeServices): void;
}

async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime();
}

/** Launches the whole app on real SQLite and fake phone services, and returns those services. */
export async function renderApp({
  now = `${TODAY}T17:30`,
  platform = 'ios',
  billing,
  settings = {},
  items = [],
  failingSql = null,
  configureServices,
  ...records
}: AppOptions = {}) {
  const services = await createFakeServices(billing);
  jest.useFakeTimers({ now: new Date(now) });
  await insertRecords(services.connection, records);

  const stores = await createStores(services);
  stores.settings.setState(settings);
  stores.scanSession.setState({
    rows: items.map((item, index) => ({
      id: `row-${index}`,
      item,
      isChecked: true,
    })),
  });

  services.device.platform = platform;
  services.connection.failingSql = failingSql;
  configureServices?.(services);
  await launchApp(services);
  return services;
}

/** Launches the app and opens the tab named `tabName`. */
export async function renderTab(tabName: string, options?: AppOptions) {
  const services = await renderApp(options);
  await openTab(tabName);
  return services;
}

/** Unmounts the app and launches it again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}
