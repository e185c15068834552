import { type ApiConnection, sendRequest } from '@/api/client';
import type { ScanDetail, ScanMetadata, ScanPage, Schemas, Usage, UserProfile } from '@/api/types';

export async function requestCode(api: ApiConnection, email: string): Promise<void> {
  await sendRequest(api, (client) => client.POST('/auth/code', { body: { email } }));
}

export function verifyCode(
  api: ApiConnection,
  body: Schemas['CodeVerification'],
): Promise<Schemas['SessionToken']> {
  return sendRequest(api, (client) => client.POST('/auth/verify', { body }));
}

export async function revokeSession(api: ApiConnection): Promise<void> {
  await sendRequest(api, (client) => client.POST('/auth/sign-out'));
}

export function getUser(api: ApiConnection): Promise<UserProfile> {
  return sendRequest(api, (client) => client.GET('/me'));
}

export function updateUser(
  api: ApiConnection,
  body: Schemas['ProfileUpdate'],
): Promise<UserProfile> {
  return sendRequest(api, (client) => client.PATCH('/me', { body }));
}

export async function deleteUser(api: ApiConnection): Promise<void> {
  await sendRequest(api, (client) => client.DELETE('/me'));
}

export function verifySubscription(
  api: ApiConnection,
  body: Schemas['ReceiptRequest'],
): Promise<UserProfile> {
  return sendRequest(api, (client) => client.POST('/subscription/verify', { body }));
}

export function getUsage(api: ApiConnection, timezone: string): Promise<Usage> {
  return sendRequest(api, (client) => client.GET('/usage', { params: { query: { timezone } } }));
}

export function listScans(api: ApiConnection, cursor: string | null): Promise<ScanPage> {
  return sendRequest(api, (client) => client.GET('/scans', { params: { query: { cursor } } }));
}

export function getScan(api: ApiConnection, id: string, signal?: AbortSignal): Promise<ScanDetail> {
  const params = { path: { id } };
  return sendRequest(api, (client) => client.GET('/scans/{id}', { params }), signal);
}

export function createScan(
  api: ApiConnection,
  metadata: ScanMetadata,
  photo: Blob,
  signal: AbortSignal,
): Promise<ScanDetail> {
  const form = new FormData();
  for (const [name, value] of Object.entries(metadata)) {
    if (value !== null) {
      form.append(name, String(value));
    }
  }
  form.append('photo', photo);
  // The generated type of a binary field is `string`, so the serializer supplies the real body.
  const options = { body: { ...metadata, photo: '' }, bodySerializer: () => form };
  return sendRequest(api, (client) => client.POST('/scans', options), signal);
}

export async function deleteScan(api: ApiConnection, id: string): Promise<void> {
  await sendRequest(api, (client) => client.DELETE('/scans/{id}', { params: { path: { id } } }));
}

export async function putReminder(
  api: ApiConnection,
  id: string,
  body: Schemas['ReminderRequest'],
): Promise<void> {
  const params = { path: { id } };
  await sendRequest(api, (client) => client.PUT('/scans/{id}/reminder', { params, body }));
}

export async function deleteReminder(api: ApiConnection, id: string): Promise<void> {
  const params = { path: { id } };
  await sendRequest(api, (client) => client.DELETE('/scans/{id}/reminder', { params }));
}

export function getSpot(api: ApiConnection): Promise<Schemas['SpotResponse']> {
  return sendRequest(api, (client) => client.GET('/spot'));
}
