import moment from 'moment';
import { z } from 'zod';

import { TEST_CODE } from '../test-login';
import type { Account } from './account';
import type { Backend } from './backend';
import { buildSubscription } from './builders';
import { RouteError } from './errors';
import type { RequestBody, ResponseBody, Route, Schemas } from './types';

const DEFAULT_PAGE_SIZE = 20;

const uploadSchema = z.object({
  id: z.uuid(),
  photo: z.instanceof(Blob),
  takenAt: z.iso.datetime({ offset: true }),
  timezone: z.string(),
  lat: z.coerce.number().nullable().default(null),
  lng: z.coerce.number().nullable().default(null),
  address: z.string().nullable().default(null),
});

const receiptSchema = z.tuple([
  z.literal('fake'),
  z.enum(['monthly', 'yearly']),
  z.enum(['active', 'canceled', 'past_due', 'expired']),
  z.string(),
]);

interface RouteContext<Body = unknown> {
  backend: Backend;
  request: Omit<Request, 'json'> & { json(): Promise<Body> };
  /** The `{id}` segment of the path. */
  scanId: string;
  token: string;
}

type Result<Name extends Route> = ResponseBody<Name> | Promise<ResponseBody<Name>>;

type Handlers = {
  [Name in Route]: (context: RouteContext<RequestBody<Name>>) => Result<Name>;
};

function requireAccount({ backend, token }: RouteContext): Account {
  const account = backend.accountsByToken.get(token);
  if (account === undefined) {
    throw new RouteError('unauthenticated');
  }
  return account;
}

function requireScan(context: RouteContext): Schemas['ScanDetail'] {
  return requireAccount(context).getScan(context.scanId);
}

function getPhoto(context: RouteContext): Blob {
  const photo = context.backend.photosByScanId.get(requireScan(context).id);
  if (photo === undefined) {
    throw new RouteError('not_found');
  }
  return photo;
}

async function createScan(context: RouteContext): Promise<Schemas['ScanDetail']> {
  const account = requireAccount(context);
  const formData = z.instanceof(FormData).parse(await context.request.formData());
  const upload = uploadSchema.safeParse(Object.fromEntries(formData));
  if (!upload.success) {
    throw new RouteError('invalid_request');
  }
  const { photo, ...fields } = upload.data;
  const existingScan = account.scans.find(({ id }) => id === fields.id);
  if (existingScan?.status === 'done') {
    return existingScan;
  }
  if (account.getUsage().remaining === 0) {
    throw new RouteError('quota_exceeded');
  }
  const scan = account.addScan({ ...context.backend.nextReading, ...fields });
  context.backend.photosByScanId.set(scan.id, photo);
  if (scan.status === 'done') {
    account.usedScanCount += 1;
  }
  return scan;
}

export const HANDLERS: Handlers = {
  'GET /health': () => ({ status: 'ok' }),
  'GET /ready': () => ({ status: 'ok' }),

  'POST /auth/code': () => undefined,
  'POST /auth/verify': async ({ backend, request }) => {
    const { email, code } = await request.json();
    if (code !== TEST_CODE) {
      throw new RouteError('invalid_code');
    }
    return { token: backend.createSession(backend.getAccount(email.trim().toLowerCase())) };
  },
  'POST /auth/sign-out': ({ backend, token }) => {
    backend.accountsByToken.delete(token);
  },

  'GET /me': (context) => requireAccount(context).getProfile(),
  'PATCH /me': async (context) => {
    const account = requireAccount(context);
    const { permitZones } = await context.request.json();
    account.permitZones = [...new Set(permitZones.map((zone) => zone.trim().toUpperCase()))];
    return account.getProfile();
  },
  'DELETE /me': (context) => {
    context.backend.accountsByEmail.delete(requireAccount(context).email);
    context.backend.accountsByToken.delete(context.token);
  },
  'GET /usage': (context) => requireAccount(context).getUsage(),

  'POST /scans': createScan,
  'GET /scans': (context) => {
    const scans = requireAccount(context).listScans();
    const query = new URL(context.request.url).searchParams;
    const startIndex = Number(query.get('cursor') ?? 0);
    const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
    return {
      items: scans.slice(startIndex, endIndex),
      nextCursor: endIndex < scans.length ? String(endIndex) : null,
    };
  },
  'GET /scans/{id}': requireScan,
  'DELETE /scans/{id}': (context) => requireAccount(context).deleteScan(requireScan(context).id),
  'GET /scans/{id}/photo': getPhoto,
  'GET /scans/{id}/thumbnail': getPhoto,

  'PUT /scans/{id}/reminder': async (context) => {
    const scan = requireScan(context);
    const reminder = await context.request.json();
    const fireAt = moment.parseZone(reminder.deadline).subtract(reminder.leadMinutes, 'minutes');
    if (fireAt.diff(context.backend.clock.getNow(), 'minutes') < 1) {
      throw new RouteError('reminder_too_late');
    }
    scan.reminder = {
      ...reminder,
      id: crypto.randomUUID(),
      scanId: scan.id,
      fireAt: fireAt.format(),
      state: 'scheduled',
    };
    return scan.reminder;
  },
  'DELETE /scans/{id}/reminder': (context) => {
    const { reminder } = requireScan(context);
    if (reminder) {
      reminder.state = 'canceled';
    }
  },

  'GET /spot': (context) => {
    const account = requireAccount(context);
    if (!account.getProfile().carFinder.isAvailable) {
      throw new RouteError('trial_ended');
    }
    return { spot: account.getSpot() };
  },

  'POST /subscription/app-store-notifications': () => undefined,
  'POST /subscription/verify': async (context) => {
    const account = requireAccount(context);
    const { store, receipt } = await context.request.json();
    const receiptFields = receiptSchema.safeParse(receipt.split(':'));
    if (!receiptFields.success) {
      throw new RouteError('invalid_receipt');
    }
    const [, plan, status] = receiptFields.data;
    account.subscription = buildSubscription(
      { store, plan, status },
      context.backend.clock.getNow(),
    );
    return account.getProfile();
  },
};
