import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Screen, ScreenBody, ScreenFooter } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <StatusMessage
          graphic={<IconTile icon="construct" size={72} />}
          title={t('unexpectedError.title')}
          description={t('unexpectedError.description')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('retry')} onPress={retry} />
      </ScreenFooter>
    </Screen>
  );
}
