import { deliverFixes, finishDay, getReport, getWorkday, startDay } from '@test/actions';
import { createDriveFixes, createFixes, NOW, simulateDrive } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';

import { createRouteRecorder } from './route-recorder';
import { remeasureWorkday } from './route-repository';

async function recordFixes(fixes) {
  const phone = await createTestPhone();
  await startDay(phone);
  await deliverFixes(phone, fixes);
  return phone;
}

async function expectDistanceM(phone, expectedM) {
  expect(Math.abs((await getWorkday(phone)).distanceKm * 1000 - expectedM)).toBeLessThan(1);
}

const getPointCount = async (phone) => (await getWorkday(phone)).routePointCount;

describe('distance', () => {
  it('adds nothing for two hours of drift while parked', async () => {
    const samples = Array.from({ length: 480 }, (_, index) => [
      index * 15,
      37.5 + (index % 2) * 0.0001,
    ]);
    await expectDistanceM(await recordFixes(createFixes(samples, { accuracyM: 20 })), 0);
  });

  it('counts a tunnel as a straight line and discloses one gap', async () => {
    const phone = await recordFixes(
      createFixes([
        [0, 37.5],
        [15, 37.503],
        [255, 37.548],
        [270, 37.551],
      ]),
    );

    await expectDistanceM(phone, 5670.9);
    expect((await getReport(phone)).route.gaps).toHaveLength(1);
  });

  it.each([0, -7200])('ignores a bad first fix stamped %d s after Start', async (seconds) => {
    const goodSamples = Array.from({ length: 11 }, (_, index) => [
      15 + index * 15,
      37.5 + index * 0.001,
    ]);
    await expectDistanceM(
      await recordFixes(createFixes([[seconds, 37.45], ...goodSamples])),
      1111.9,
    );
  });

  it('neither counts nor draws a spike', async () => {
    const fixes = createFixes([
      [0, 37.5],
      [15, 37.502],
      [30, 0],
      [45, 37.506],
      [60, 37.508],
    ]);
    fixes[2].lng = 0;

    const phone = await recordFixes(fixes);

    await expectDistanceM(phone, 889.6);
    const [line] = (await getReport(phone)).route.drawing.lines;
    expect(line.coordinates.map(({ lat }) => lat)).toEqual([37.5, 37.502, 37.506, 37.508]);
  });

  it('does not count back and forth when fixes arrive out of order', async () => {
    await expectDistanceM(
      await recordFixes(
        createFixes([
          [0, 37.5],
          [30, 37.504],
          [15, 37.502],
          [45, 37.506],
        ]),
      ),
      667.2,
    );
  });

  it('equals the distance recomputed from the stored points', async () => {
    const phone = await recordFixes(simulateDrive({ durationSeconds: 600, speedMps: 12 }));
    const workday = await getWorkday(phone);

    expect(await phone.read((reader) => remeasureWorkday(reader, workday))).toEqual(workday);
  });
});

describe('storing', () => {
  it.each([
    ['15 s later', [15, 37.5], 2],
    ['30 m away', [1, 37.5003], 2],
    ['14 s later and 22 m away', [14, 37.5002], 1],
    ['at the same time', [0, 37.6], 1],
    ['two days in the future', [172_800, 37.6], 1],
  ])('handles a fix %s', async (_, sample, expectedCount) => {
    const phone = await recordFixes(createFixes([[0, 37.5]]));
    await phone.recorder.handleFixes(createFixes([sample]));
    expect(await getPointCount(phone)).toBe(expectedCount);
  });

  it.each([
    [50, 1],
    [51, 0],
    [null, 1],
  ])('stores a fix with accuracy %s m %d times', async (accuracyM, expectedCount) => {
    expect(await getPointCount(await recordFixes(createFixes([[0, 37.5]], { accuracyM })))).toBe(
      expectedCount,
    );
  });

  it('sorts a batch by time', async () => {
    const phone = await recordFixes([]);
    await phone.recorder.handleFixes(createDriveFixes(4).reverse());
    expect(await getPointCount(phone)).toBe(4);
  });

  it('continues the distance in a new runtime', async () => {
    const phone = await recordFixes(createDriveFixes(6));
    await createRouteRecorder(phone.services).handleFixes(createDriveFixes(5, 6));
    await expectDistanceM(phone, 1111.9);
  });

  it('keeps late fixes from before Finish and drops those after it', async () => {
    const phone = await recordFixes(createDriveFixes(2));
    await finishDay(phone, undefined, NOW + 45_000);

    await phone.recorder.handleFixes(createDriveFixes(4, 2));

    await expectDistanceM(phone, 333.6);
  });

  it('stops location updates when no workday is active', async () => {
    const phone = await createTestPhone();
    await phone.services.location.startUpdates();

    await phone.recorder.handleFixes(createDriveFixes(1));

    expect(phone.device.getState().isUpdatingLocation).toBe(false);
  });

  it('uses no network', async () => {
    const phone = await createTestPhone();
    phone.fetch.mockClear();

    await startDay(phone);
    await deliverFixes(phone, createDriveFixes(3));
    await finishDay(phone);

    expect(phone.fetch).not.toHaveBeenCalled();
  });
});

describe('a failed write', () => {
  async function recordOntoFullDisk() {
    const phone = await recordFixes(createDriveFixes(2));
    phone.device.updateState({ storage: 'full' });
    await deliverFixes(phone, createDriveFixes(3, 2));
    return phone;
  }

  it('is reported', async () => {
    expect((await recordOntoFullDisk()).recorder.getState().hasWriteFailure).toBe(true);
  });

  it('is made up for once storage is free', async () => {
    const phone = await recordOntoFullDisk();
    phone.device.updateState({ storage: 'ok' });

    await deliverFixes(phone, createDriveFixes(1, 5));

    expect(await getPointCount(phone)).toBe(6);
  });
});
