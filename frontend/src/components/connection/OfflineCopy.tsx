import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { restoreOfflineCopy, startSavingOfflineCopy, type CopyOwner } from '../../api/offline-copy';

/** Restores the shop's offline copy before it renders `children`, and keeps the copy current while mounted. */
export function OfflineCopy({ userId, shopId, children }: CopyOwner & { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const [restored, setRestored] = useState<(CopyOwner & { date: string | null }) | null>(null);

  useEffect(() => {
    const owner = { userId, shopId };
    void restoreOfflineCopy(queryClient, owner).then((date) => setRestored({ ...owner, date }));
  }, [queryClient, userId, shopId]);

  useEffect(() => {
    if (restored) return startSavingOfflineCopy(queryClient, restored, restored.date);
  }, [queryClient, restored]);

  return restored?.userId === userId && restored.shopId === shopId ? children : null;
}
