import { NativeModules } from 'react-native';

// Import this file before react-native-permissions, which reads the module once.
// Android's batch methods delegate, so tests mock only `check` and `request`.
export const permissionsModule = {
  check: jest.fn(),
  request: jest.fn(),
  checkMultiple: permissions =>
    getStatuses(permissions, permissionsModule.check),
  requestMultiple: permissions =>
    getStatuses(permissions, permissionsModule.request),
};
NativeModules.RNPermissions = permissionsModule;

async function getStatuses(permissions, getStatus) {
  const statusByPermission = {};
  for (const permission of permissions) {
    statusByPermission[permission] = await getStatus(permission);
  }
  return statusByPermission;
}
