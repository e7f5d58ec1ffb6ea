/** An in-memory API with the real server's contract, but with almost none of its validation. */
import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ApiSchemas } from '@/api/client';

import { MemoryAccount } from './memory-account';

type Environment = { Variables: { account: MemoryAccount; token: string } };

const DEFAULT_PAGE_SIZE = 1000;

export function createMemoryServer(): Hono<Environment> {
  const accountsByEmail = new Map<string, MemoryAccount>();
  const accountsByToken = new Map<string, MemoryAccount>();
  const app = new Hono<Environment>();

  function issueToken(account: MemoryAccount): ApiSchemas['AuthResponse'] {
    const token = randomUUID();
    accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  app.use(cors());
  app.get('/health', (context) => context.json({ status: 'ok' }));

  app.post('/auth/register', async (context) => {
    const { email, password } = await readCredentials(context);
    if (accountsByEmail.has(email)) return sendError(context, 409, 'email_already_registered');
    const account = new MemoryAccount(
      { id: randomUUID(), email, createdAt: new Date().toISOString() },
      password,
    );
    accountsByEmail.set(email, account);
    return context.json(issueToken(account), 201);
  });

  app.post('/auth/login', async (context) => {
    const { email, password } = await readCredentials(context);
    const account = accountsByEmail.get(email);
    if (account?.password !== password) return sendError(context, 401, 'invalid_credentials');
    return context.json(issueToken(account));
  });

  // Every route below needs a token.
  app.use(async (context, next) => {
    const token = context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
    const account = accountsByToken.get(token);
    if (!account) return sendError(context, 401, 'invalid_token');
    if (accountsByEmail.get(account.user.email) !== account)
      return sendError(context, 401, 'account_deleted');
    context.set('account', account);
    context.set('token', token);
    return next();
  });

  app.post('/auth/logout', (context) => {
    accountsByToken.delete(context.var.token);
    return context.body(null, 204);
  });

  app.delete('/account', (context) => {
    accountsByEmail.delete(context.var.account.user.email);
    return context.body(null, 204);
  });

  app.post('/sync/push', async (context) =>
    context.json(context.var.account.pushRecords(await context.req.json())),
  );

  app.get('/sync/pull', (context) => {
    const { since, workdayId, limit = DEFAULT_PAGE_SIZE } = context.req.query();
    return context.json(context.var.account.pullRecords(since, Number(limit), workdayId));
  });

  app.put('/files/:fileId', async (context) => {
    const { account } = context.var;
    const fileId = context.req.param('fileId');
    if (!account.hasExportFile(fileId)) return sendError(context, 404, 'export_file_not_found');
    const bytes = await context.req.arrayBuffer();
    if (!Buffer.from(bytes).toString('latin1').startsWith('%PDF-'))
      return sendError(context, 415, 'not_a_pdf');
    account.files.set(fileId, bytes);
    return context.body(null, 204);
  });

  app.get('/files/:fileId', (context) => {
    const { account } = context.var;
    const fileId = context.req.param('fileId');
    if (!account.hasExportFile(fileId)) return sendError(context, 404, 'export_file_not_found');
    const bytes = account.files.get(fileId);
    if (!bytes) return sendError(context, 404, 'file_not_uploaded');
    return context.body(bytes, 200, { 'Content-Type': 'application/pdf' });
  });

  return app;
}

async function readCredentials(context: Context): Promise<ApiSchemas['LoginRequest']> {
  const { email, password } = await context.req.json<ApiSchemas['LoginRequest']>();
  return { email: email.trim().toLowerCase(), password };
}

function sendError(context: Context, status: ContentfulStatusCode, code: string): Response {
  return context.json({ code, message: code } satisfies ApiSchemas['ErrorBody'], status);
}
