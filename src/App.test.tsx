import { addEntry, addTrip, deliverFixes, getWorkday, listRecords, startDay } from '@test/actions';
import { FakeRouteMap } from '@test/fake-route-map';
import { createDriveFixes, createFixes, NOW } from '@test/fixtures';
import { bringToForeground, renderApp, tapButton } from '@test/render-app';
import { createTestPhone } from '@test/test-phone';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/lib/dates';

async function openDuringDrive() {
  const phone = await createTestPhone();
  await startDay(phone);
  await deliverFixes(phone, createDriveFixes(3));
  await renderApp(phone);
  return phone;
}

describe('recording', () => {
  it('starts with one tap', async () => {
    const phone = await createTestPhone();
    await renderApp(phone);

    await tapButton('Start day');

    await waitFor(() => expect(phone.device.getState().isUpdatingLocation).toBe(true));
  });

  it('stops location updates on Finish', async () => {
    const phone = await openDuringDrive();

    await tapButton('Finish day');
    await tapButton('Finish');

    await waitFor(() => expect(phone.device.getState().isUpdatingLocation).toBe(false));
  });

  it('starts the route when permission is granted later in the day', async () => {
    const phone = await createTestPhone();
    phone.device.updateState({ locationAccess: 'denied' });
    await renderApp(phone);
    await tapButton('Start day');
    await tapButton('Start without route');
    await screen.findByText('Route off');

    phone.device.updateState({ locationAccess: 'granted' });
    await bringToForeground();

    await screen.findByText('Recording route');
    expect(phone.device.getState().isUpdatingLocation).toBe(true);
  });

  describe('during a long silence', () => {
    async function openDuringSilence() {
      const phone = await createTestPhone();
      await startDay(phone);
      await deliverFixes(
        phone,
        createFixes([
          [0, 37.5],
          [15, 37.502],
        ]),
      );
      phone.device.setTime(NOW + 30 * MINUTE_MS);
      await renderApp(phone);
      await screen.findByText('No GPS signal');
      return phone;
    }

    it('warns and restarts location updates', async () => {
      const phone = await openDuringSilence();
      expect(phone.device.getState().locationStartCount).toBe(2);
    });

    it('counts the gap and discloses it as estimated', async () => {
      const phone = await openDuringSilence();

      await act(() =>
        deliverFixes(
          phone,
          createFixes([
            [3315, 37.682],
            [3330, 37.684],
          ]),
        ),
      );
      await tapButton('Open daily report');

      expect(await screen.findByText(/\(55 min\): 20 km is estimated/)).toBeOnTheScreen();
      expect((await getWorkday(phone)).distanceKm).toBeCloseTo(20.4599, 3);
    });
  });

  it('does not re-render the map when the stopwatch ticks', async () => {
    const phone = await openDuringDrive();
    await screen.findByLabelText('Map of the route');
    phone.device.setTime(NOW + 40_000);
    await screen.findByText('0:00:40');
    const renderCount = FakeRouteMap.mock.calls.length;

    phone.device.setTime(NOW + 41_000);
    await screen.findByText('0:00:41');

    expect(FakeRouteMap).toHaveBeenCalledTimes(renderCount);
  });

  it('keeps recording behind Sign-in after a 401', async () => {
    const phone = await createTestPhone();
    await startDay(phone);
    await renderApp(phone);
    await phone.api.POST('/auth/logout');

    await bringToForeground();

    await screen.findByText(/^Sign in again/);
    expect(phone.device.getState().isUpdatingLocation).toBe(true);
  });
});

describe('the Entry Form', () => {
  async function openExpenseForm() {
    const phone = await createTestPhone();
    await renderApp(phone);
    await tapButton('Add expense');
    await userEvent.type(await screen.findByLabelText('Amount'), '19.99');
    return phone;
  }

  it('saves fuel with two taps and the amount', async () => {
    const phone = await openExpenseForm();
    await tapButton('Save expense');
    await screen.findByLabelText('Net today: −$19.99');
    expect(await listRecords(phone, 'entry')).toMatchObject([
      { amountCents: 1999, category: 'fuel' },
    ]);
  });

  it('remembers the last category', async () => {
    await openExpenseForm();
    await tapButton('Tolls', 'radio');
    await tapButton('Save expense');

    await tapButton('Add expense');

    expect(await screen.findByRole('radio', { name: 'Tolls' })).toBeChecked();
  });

  it('keeps the typed amount after a failed save', async () => {
    const phone = await openExpenseForm();
    phone.device.updateState({ storage: 'full' });

    await tapButton('Save expense');

    await screen.findByText(/^Could not save/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('19.99');
  });
});

describe('with native components', () => {
  async function openWithRecords() {
    const phone = await createTestPhone();
    await addTrip(phone);
    await addEntry(phone);
    await startDay(phone);
    await deliverFixes(phone, createDriveFixes(3));
    phone.device.setTime(NOW + HOUR_MS);
    await renderApp(phone);
  }

  it.each([
    ['Calendar', '1 h 00'],
    ['Cargo', 'Unpaid · $150.00'],
    ['Money', '+$150.00'],
    ['Maintenance', 'Nothing to service yet'],
  ])('renders the %s tab', async (tabName, text) => {
    await openWithRecords();
    await tapButton(tabName, 'tab');
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  });

  it('renders the charts with their summaries', async () => {
    await openWithRecords();
    await tapButton('Money', 'tab');
    await tapButton('Statistics');

    for (const chart of await screen.findAllByLabelText(/^(Bar|Line) chart/)) {
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 140 } } });
    }

    expect(screen.getByLabelText('Pie chart. Fuel $118.40, 100%.')).toBeOnTheScreen();
  });
});
