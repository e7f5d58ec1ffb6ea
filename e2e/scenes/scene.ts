import { generateHistory } from '../../dev/history/generate-history';
import type { History } from '../../dev/history/history';
import { type OpenPhone, TODAY } from '../support/fixtures';
import type { Phone } from '../support/phone';

export interface SceneContext {
  openPhone: OpenPhone;
  /** Takes a screenshot of the current state, or scans it for accessibility. */
  capture: (phone: Phone, name: string) => Promise<void>;
}

/** A walk through related screens and states. */
export type Scene = (context: SceneContext) => Promise<void>;

export function generateDemoHistory(dayCount = 45): History {
  return generateHistory({ today: TODAY, dayCount, routeDayCount: 1 });
}
