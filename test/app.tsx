import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { App } from '../src/app/App';
import type { AccountRows } from '../src/shared/sync';
import { flushIo, runOperation } from './clock';
import {
  createServer,
  createSignedInDevice,
  type FakeDevice,
} from './device/FakeDevice';
import type { FakeServer } from './server/FakeServer';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

export const DISCLAIMER = /Estimates are for information only/;

export async function launchApp(device: FakeDevice): Promise<void> {
  render(<App services={device.startProcess()} />);
  await flushIo();
}

/** Starts signed in, with `rows` fetched from a new server. */
export async function renderApp(
  rows?: Partial<AccountRows>,
): Promise<{ server: FakeServer; device: FakeDevice }> {
  const server = createServer(rows);
  const device = createSignedInDevice(server);
  await launchApp(device);
  return { server, device };
}

export async function restartApp(device: FakeDevice): Promise<void> {
  device.killProcess();
  screen.unmount();
  await launchApp(device);
}

export function getButton(name: Name): Element {
  return screen.getByRole('button', { name });
}

export function getHeading(name: Name): Element {
  return screen.getByRole('heading', { name });
}

export function getAlert(name: Name): Element {
  return screen.getByRole('alert', { name });
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: Name,
): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushIo();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Both taps arrive before the first one has been rendered. */
export async function pressButtonTwice(name: Name): Promise<void> {
  const button = getButton(name);
  await runOperation(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function openTab(name: 'Home' | 'Add' | 'Ledger'): Promise<void> {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function openProject(title = 'Replace the fence'): Promise<void> {
  await openTab('Ledger');
  await pressButton(title);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushIo();
}

/** Chooses an option by its value, or a date, in the system's picker. */
export async function pickValue(
  label: string,
  value: string | Date,
): Promise<void> {
  const picker = screen.getByRole('combobox', { name: label });
  await runOperation(() => fireEvent(picker, 'change', value));
}

/** Lists the visible texts that match `pattern`, in the order of the tree. */
export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(text => text.children.join(''));
}
