import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { Screen } from '@/components/screen';
import { useImportsStore } from '@/stores/stores-context';

import { ImportProgress } from './import-progress';
import { ImportRefusal } from './import-refusal';

/** Shows the running import, then each refusal, and then gives way to the last imported document. */
export function ImportScreen(): ReactElement {
  const router = useRouter();
  const { jobs, removeJob, removeAllJobs, importPickedFile } = useImportsStore((state) => state);
  const runningJobs = jobs.filter(({ progress }) => progress.status === 'running');
  const shownJob = runningJobs[0] ?? jobs.find(({ progress }) => progress.status === 'failed');
  const isFinished = shownJob === undefined;

  const leaveScreen = useEffectEvent(() => {
    const progress = jobs.at(-1)?.progress;
    removeAllJobs();
    if (progress?.status === 'imported') {
      router.replace({ pathname: '/document/[id]', params: { id: progress.documentId } });
    } else {
      router.dismissTo('/');
    }
  });

  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        removeAllJobs();
        return true;
      });
      return () => subscription.remove();
    }, [removeAllJobs]),
  );

  return (
    <Screen>
      {shownJob?.progress.status === 'running' && (
        <ImportProgress
          fileName={shownJob.fileName}
          stage={shownJob.progress.stage}
          waitingCount={runningJobs.length - 1}
          onCancel={() => removeJob(shownJob.id)}
        />
      )}
      {shownJob?.progress.status === 'failed' && (
        <ImportRefusal
          fileName={shownJob.fileName}
          failure={shownJob.progress.failure}
          hasOtherFiles={jobs.length > 1}
          onOpenAnother={importPickedFile}
          onDismiss={() => removeJob(shownJob.id)}
        />
      )}
    </Screen>
  );
}
