import * as auth from './auth';
import * as common from './common';
import * as exporting from './exporting';
import * as maintenance from './maintenance';
import * as money from './money';
import * as schedule from './schedule';
import * as settings from './settings';
import * as workday from './workday';

/** Each exported constant of these modules is one top-level key. */
export const en = {
  ...auth,
  ...common,
  ...exporting,
  ...maintenance,
  ...money,
  ...schedule,
  ...settings,
  ...workday,
};
