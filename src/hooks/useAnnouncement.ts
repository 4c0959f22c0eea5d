import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  const { system } = useServices();
  useEffect(() => {
    if (message !== null) system.announce(message);
  }, [system, message]);
}
