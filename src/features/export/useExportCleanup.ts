import { useEffect } from 'react';

import { useLifecycleChange } from '../../hooks/useLifecycleChange';
import { useServices } from '../../services/ServicesContext';
import { deleteOldExports, EXPORT_RETENTION_MS } from './deleteOldExports';

/** Deletes leftover exports at launch and whenever the app returns to the foreground. */
export function useExportCleanup(): void {
  const services = useServices();

  useEffect(() => {
    // On iOS a share ends with the app's process, so no file is in use at launch.
    void deleteOldExports(services, services.system.platform === 'ios' ? 0 : EXPORT_RETENTION_MS);
  }, [services]);

  useLifecycleChange((state) => {
    if (state === 'active') void deleteOldExports(services);
  });
}
