import type { TestPermission } from '../domain/testDefinitions';

/** Both systems reveal the Wi-Fi name only to apps with precise location access. */
export type Permission = TestPermission | 'location';

export type PermissionService = {
  /** Prompts if the system still allows it, and resolves with whether access is granted. */
  request: (permission: Permission) => Promise<boolean>;
};
