import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useImportsStore } from '@/stores/stores-context';

/** Shows the import screen directly above Home whenever a file arrives. */
export function ImportNavigation(): null {
  const router = useRouter();
  const pathname = usePathname();
  const latestJobId = useImportsStore((state) => state.jobs.at(-1)?.id);

  const showImportScreen = useEffectEvent(() => {
    if (pathname === '/import') return;
    if (pathname !== '/') router.dismissTo('/');
    router.push('/import');
  });

  useEffect(() => {
    if (latestJobId) showImportScreen();
  }, [latestJobId]);

  return null;
}
