/** Usage: tsx dev/serve-memory-api.ts <port> */
import { serve } from '@hono/node-server';

import { createMemoryServer } from './stand-ins/memory-server';

serve({ fetch: createMemoryServer().fetch, port: Number(process.argv[2]) });
