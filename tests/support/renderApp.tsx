import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '@/App';
import type { Change } from '@/domain/changes';
import { getLocalInstant } from '@/domain/dates';
import type { DateTimePickerProps } from '@/platform/core';
import { getRuntime } from '@/runtime/getRuntime';
import { updateSessions } from '@/runtime/storedSessions';

import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { MemoryStorage } from '../../dev/fakes/memoryStorage';
import { createRouter, type Router } from '../../dev/fakes/router';
import { TODAY, USER_ID } from './records';

const CREDENTIALS = { userId: USER_ID, email: 'reader@example.com', token: 'session-token' };

interface RenderOptions {
  /** Committed before the first render. */
  changes?: Change[];
  /** The deep link path to start on, such as `books/<id>`. */
  path?: string;
  /** Answers the API. A route without a handler behaves as offline. */
  router?: Router;
  isSignedIn?: boolean;
  services?: Partial<FakeServices>;
}

function TestDateTimePicker({ isVisible, onConfirm }: DateTimePickerProps) {
  return (
    isVisible && <TextInput testID="picker" onChangeText={(text) => onConfirm(new Date(text))} />
  );
}

async function mountApp(services: FakeServices) {
  const runtime = getRuntime(services);
  await runtime.session.restore();
  render(<App services={services} />);
  await act(async () => {});

  function getAccount() {
    const state = runtime.session.store.getState();
    if (state.phase !== 'signedIn') {
      throw new Error(`The session is ${state.phase}, not signedIn.`);
    }
    return state.account;
  }

  return {
    services,
    runtime,
    getAccount,
    getData: () => getAccount().library.store.getState(),
    failWrites: () => void ((getAccount().storage as MemoryStorage).isFailing = true),
    openLink: (path: string) => act(async () => services.links.receive(`pacemark://${path}`)),
    /** Starts a new process on the same device: only stored state survives. */
    async restart() {
      screen.unmount();
      await (await runtime.session.restore())?.close();
      services.links.initialUrl = null;
      return mountApp({ ...services });
    },
  };
}

/** Renders the whole app on Monday `TODAY` at 09:00, signed in unless stated otherwise. */
export async function renderApp(options: RenderOptions = {}) {
  const { changes = [], path, router = createRouter(), isSignedIn = true } = options;
  const services = createFakeServices({
    clock: createFakeClock(getLocalInstant(TODAY, '09:00')),
    httpAdapter: router.adapter,
    DateTimePicker: TestDateTimePicker,
    ...options.services,
  });
  services.links.initialUrl = path ? `pacemark://${path}` : null;
  if (isSignedIn) {
    await updateSessions(services.secureStorage, () => ({ credentials: CREDENTIALS }));
    const account = await getRuntime(services).session.restore();
    await account?.library.commit(() => changes);
  }
  return mountApp(services);
}

/** Presses the last match, which is the one in the topmost sheet or screen. */
export async function press(name: string | RegExp, role = 'button') {
  const matches = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(matches.at(-1)!));
}

export async function type(label: string, text: string) {
  const matches = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.changeText(matches.at(-1)!, text));
}

/** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pick(value: string) {
  const localTime = value.includes(':') ? `${TODAY}T${value}` : `${value}T12:00`;
  const picker = await screen.findByTestId('picker');
  await act(async () => void fireEvent.changeText(picker, localTime));
}
