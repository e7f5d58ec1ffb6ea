import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';

import type { TestPhone } from './test-phone';

/** Renders the whole app with React Native's components, and waits for Home. */
export async function renderApp(phone: TestPhone) {
  render(<App services={phone.services} routeRecorder={phone.recorder} />);
  await screen.findByRole('button', { name: 'Settings' });
}

export async function tapButton(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function bringToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener('active')));
}
