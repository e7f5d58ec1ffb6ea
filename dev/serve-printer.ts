/**
 * Prints HTML to PDF for the browser preview, where expo-print cannot.
 * Usage: tsx dev/serve-printer.ts <port>
 */
import { serve } from '@hono/node-server';
import { type Browser, chromium } from '@playwright/test';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { getChromiumOptions } from './chromium';

let browser: Promise<Browser> | undefined;

const app = new Hono();
app.use(cors({ origin: (origin) => (/^http:\/\/localhost:\d+$/.test(origin) ? origin : null) }));
app.get('/', (context) => context.text('ok'));
app.post('/', async (context) => {
  browser ??= chromium.launch(getChromiumOptions());
  // The document may neither run scripts nor load anything.
  const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(await context.req.text());
    const pdf = await page.pdf({ preferCSSPageSize: true });
    return context.body(new Uint8Array(pdf), 200, { 'Content-Type': 'application/pdf' });
  } finally {
    await page.close();
  }
});

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.argv[2]) });
