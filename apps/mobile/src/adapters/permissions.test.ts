import { PermissionStatus } from 'expo';

import { convertPermission } from './permissions';

it.each([
  { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'undetermined' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'denied' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
])('maps $status with canAskAgain $canAskAgain to $expected', ({ expected, ...response }) => {
  const granted = response.status === PermissionStatus.GRANTED;

  expect(convertPermission({ ...response, granted, expires: 'never' })).toBe(expected);
});
