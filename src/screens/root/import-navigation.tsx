import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useImportsStore } from '@/stores/stores-context';

/** Shows the import screen directly above Home whenever a file arrives. */
export function ImportNavigation(): null {
  const router = useRouter();
  const pathname = usePathname();
  const hasJobs = useImportsStore((state) => state.jobs.length > 0);
  const needsImportScreen = hasJobs && pathname !== '/import';

  const showImportScreen = useEffectEvent(() => {
    Keyboard.dismiss();
    if (pathname !== '/') router.dismissTo('/');
    router.push('/import');
  });

  useEffect(() => {
    if (needsImportScreen) showImportScreen();
  }, [needsImportScreen]);

  return null;
}
