import { createRequiredContext } from '@/lib/required-context';

import type { RouteRecorder } from './route-recorder';

export const [RouteRecorderContext, useRouteRecorder] =
  createRequiredContext<RouteRecorder>('useRouteRecorder');
