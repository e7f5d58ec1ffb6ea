import { createElement } from 'react';

import type { RouteMap } from '@/services/route-map';

/** Renders a host element named `RouteMap` whose props a test can inspect. */
export const FakeRouteMap: RouteMap = jest.fn((drawing) => createElement('RouteMap', drawing));
