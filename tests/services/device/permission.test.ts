import { PermissionStatus } from 'expo';

import { getPermissionStatus, getPromptResult } from '@/services/device/permission';

function buildResponse(status: PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' as const };
}

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'undetermined'],
  [PermissionStatus.DENIED, false, 'denied'],
])('status %s with canAskAgain %s is %s', (status, canAskAgain, expected) => {
  expect(getPermissionStatus(buildResponse(status, canAskAgain))).toBe(expected);
});

test('a refused prompt is denied even if it can be shown again', () => {
  expect(getPromptResult(buildResponse(PermissionStatus.DENIED, true))).toBe('denied');
});
