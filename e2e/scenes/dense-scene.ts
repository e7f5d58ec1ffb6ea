import { createAccount } from '../support/fixtures';
import { generateDemoHistory, type Scene } from './scene';

const LONG_PLACE = 'Incheon International Airport Cargo Terminal C, East Gate 12';
const MAX_WON_CENTS = 99_999_999 * 100;

/** The densest screens, in won, with the largest amount and a 60-character place name. */
export const denseScene: Scene = async ({ openPhone, capture }) => {
  const history = generateDemoHistory(75);
  history.preferences = [
    { id: 'preferences', currency: 'KRW', distanceUnit: 'km', dailyGoalCents: 450_000 * 100 },
  ];
  for (const entry of history.entry) entry.amountCents *= 1000;
  const lastTrip = history.cargo_trip.at(-1)!;
  lastTrip.unloadPlace = LONG_PLACE;
  history.entry.find((entry) => entry.cargoTripId === lastTrip.id)!.amountCents = MAX_WON_CENTS;
  const phone = await openPhone({ account: await createAccount(history) });

  await phone.addEntry('earning', '99,999,999');
  await capture(phone, 'home');
  await phone.tap(/^Yesterday/);
  await capture(phone, 'report');
  await phone.getText(/^Net$/).scrollIntoViewIfNeeded();
  await capture(phone, 'report-scrolled');
  await phone.tap('Back', 'Add expense');
  await phone.fillFields({ Amount: '99,999,999' });
  await capture(phone, 'entry-form');
  await phone.tap('Save expense');
  await phone.startRecording();
  await phone.move(60, 18);
  await capture(phone, 'recording');
  for (const tab of ['Cargo', 'Maintenance', 'Calendar']) {
    await phone.openTab(tab);
    await capture(phone, tab.toLowerCase());
  }
  await phone.getDay('January 10').click();
  await capture(phone, 'day-sheet');
  await phone.closeSheet();
  await phone.openTab('Money');
  await capture(phone, 'money');
  await phone.tap('Statistics', 'Previous month');
  await phone.getHeading('Income and expenses').evaluate((element) => element.scrollIntoView());
  await capture(phone, 'statistics');
  await phone.tap('Back');
  await phone.openTab('Home');
  await phone.tap('Add trip');
  await capture(phone, 'cargo-form');
  await phone.tap(/^Loading date/);
  await capture(phone, 'date-picker');
  await phone.tap('Cancel', /^Loading time/);
  await capture(phone, 'time-picker');
};
