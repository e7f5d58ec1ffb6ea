import { createApiClient, unwrapResponse } from '@/api/client';
import { getLocalDate } from '@/lib/dates';

import { generateHistory } from './history/generate-history';
import { pushHistory } from './history/push-history';

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'roadtally-demo' };

const FOURTEEN_MONTHS_DAY_COUNT = 426;
const ROUTE_DAY_COUNT = 14;

/** Registers the demo login and loads its history through the public API, unless it exists. */
export async function createDemoAccount(apiUrl: string): Promise<void> {
  const result = await createApiClient({ apiUrl, fetch }).POST('/auth/register', {
    body: DEMO_CREDENTIALS,
  });
  if (result.error?.code === 'email_already_registered') return;

  const history = generateHistory({
    today: getLocalDate(Date.now()),
    dayCount: FOURTEEN_MONTHS_DAY_COUNT,
    routeDayCount: ROUTE_DAY_COUNT,
  });
  await pushHistory(createApiClient({ apiUrl, fetch }, unwrapResponse(result).token), history);
}
