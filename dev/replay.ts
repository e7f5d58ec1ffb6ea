/**
 * `npm run replay -- <trace.csv>...` feeds GPS traces through the app's recorder and SQLite.
 * A trace has the columns recordedAt, lat, lng, accuracyM and speedMps. An empty cell is unknown.
 */
import { readFileSync } from 'node:fs';

import { createDatabaseRegistry } from '@/db/database-registry';
import { findRecord } from '@/db/records';
import { storedAccount, storedDeviceId } from '@/features/auth/stored-account';
import { createRouteRecorder } from '@/features/route/route-recorder';
import { startWorkday } from '@/features/workday/workday-repository';
import type { LocationFix } from '@/services/location';

import { parseTrace } from './parse-trace';
import { createSimulatedDevice } from './stand-ins/simulated-device';
import { createSqlJsDriver } from './stand-ins/sqljs-driver';
import { createMemoryStorage } from './stand-ins/storage';

const ID = 'replay';

async function replayFixes(
  fixes: LocationFix[],
): Promise<{ distanceKm: number; pointCount: number }> {
  const device = createSimulatedDevice({}, { getTime: () => 0 });
  const storage = createMemoryStorage();
  const databases = createDatabaseRegistry(createSqlJsDriver(), device.clock);
  const recorder = createRouteRecorder({ databases, storage, location: device.location });
  const database = await databases.openDatabase(ID);
  await storedAccount.save(storage, {
    user: { id: ID, email: '', createdAt: '' },
    isExpired: false,
  });
  await storedDeviceId.save(storage, ID);

  device.setTime(fixes[0]?.recordedAt ?? 0);
  await database.write((transaction) =>
    startWorkday(transaction, { id: ID, deviceId: ID, routeEnabled: true }),
  );
  for (const fix of fixes) {
    device.setTime(fix.recordedAt);
    await recorder.handleFixes([fix]);
  }

  const workday = await database.read((reader) => findRecord(reader, 'workday', ID));
  await databases.deleteDatabase(ID);
  if (!workday || recorder.getState().hasWriteFailure)
    throw new Error('The recorder could not store the trace');
  return { distanceKm: workday.distanceKm, pointCount: workday.routePointCount };
}

async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run replay -- <trace.csv>...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      const result = await replayFixes(parseTrace(readFileSync(filePath, 'utf8')));
      console.log(JSON.stringify({ filePath, ...result }));
    } catch (error) {
      console.error(`${filePath}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
