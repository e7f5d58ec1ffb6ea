import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { getCalendars, getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { expoDocuments } from './expo-documents';
import { getExpoLocaleSettings } from './expo-locale';
import { expoTokenStore } from './expo-token-store';
import { createNetInfoConnectivity } from './netinfo-connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

const BYTES = new Uint8Array([37, 80, 68, 70]);

describe('documents', () => {
  it('prints A4 and removes the temporary file', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write(BYTES);
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

    expect(await expoDocuments.printToPdf('<p>', 'A4')).toEqual(BYTES);
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
    expect(printedFile.exists).toBe(false);
  });

  it('shares a PDF under its readable name and type', async () => {
    await expoDocuments.shareDocument({ fileName: 'Roadtally.pdf', format: 'pdf', bytes: BYTES });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Roadtally\.pdf$/), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('deletes one user’s PDFs and keeps another’s', async () => {
    await expoDocuments.savePdf('first', 'file-1', BYTES);
    await expoDocuments.savePdf('second', 'file-2', BYTES);

    await expoDocuments.deleteUserDocuments('first');

    expect([
      await expoDocuments.listPdfIds('first'),
      await expoDocuments.listPdfIds('second'),
    ]).toEqual([[], ['file-2']]);
  });
});

it('stores the token so that a locked phone can read it', async () => {
  await expoTokenStore.saveToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('auth-token', 'token', {
    keychainAccessible: 1,
  });
});

it('reads connectivity without the reachability check', () => {
  const connectivity = createNetInfoConnectivity();
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(connectivity.getState().isOnline).toBe(true);
});

it('reads a US phone as dollars, miles and weeks from Sunday', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', currencyCode: 'USD', measurementSystem: 'us' },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);
  expect(getExpoLocaleSettings()).toEqual({
    languageTag: 'en-US',
    currency: 'USD',
    distanceUnit: 'mi',
    firstWeekday: 7,
    uses24HourClock: false,
  });
});
