import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardNote } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Screen, ScreenBody, ScreenHeader, ScreenTitle } from '@/components/screen';
import type { LanguageSetting } from '@/stores/settings/settings-store';
import { useSettingsStore } from '@/stores/stores-context';

import { LANGUAGE_NAMES } from './language-names';

const OPTIONS: LanguageSetting[] = ['system', 'it', 'ro', 'en'];

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, setLanguage } = useSettingsStore((state) => state);
  return (
    <Screen>
      <ScreenHeader navigation="back" />
      <ScreenBody>
        <ScreenTitle title={t('language.title')} />
        <Card role="radiogroup">
          {OPTIONS.map((option) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === language}
              title={option === 'system' ? t('language.system') : LANGUAGE_NAMES[option]}
              subtitle={option === 'system' ? t('language.systemDescription') : undefined}
              leading={
                option === 'system' ? (
                  <IconTile icon="phone-portrait" size={ROW_TILE_SIZE} />
                ) : (
                  <IconTile letters={option.toUpperCase()} size={ROW_TILE_SIZE} />
                )
              }
              trailing={option === language && <Icon name="checkmark" size={22} color="accent" />}
              onPress={() => setLanguage(option)}
            />
          ))}
        </Card>
        <CardNote text={t('language.note')} />
      </ScreenBody>
    </Screen>
  );
}
