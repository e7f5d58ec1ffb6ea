import { Settings } from 'luxon';

// Hermes lacks these, so no tested code may rely on them.
const intl = Intl as Partial<typeof Intl>;
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'] as const) {
  Reflect.deleteProperty(intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');

afterEach(() => {
  Settings.defaultZone = 'system';
});
