import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '@/core/verdict/schema';
import type { Tone } from '@/theme/colors';

import { Badge } from './badge';
import type { IconName } from './icon';

/** `pending` stands for a stored verdict that is out of date. */
export type DisplayedVerdict = Verdict | 'pending';

export const verdictAppearances: Record<DisplayedVerdict, { tone: Tone; icon: IconName }> = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  expired: { tone: 'warning', icon: 'time' },
  untrusted: { tone: 'danger', icon: 'alert-circle' },
  invalid: { tone: 'danger', icon: 'close-circle' },
  unsigned: { tone: 'neutral', icon: 'remove-circle' },
  pending: { tone: 'neutral', icon: 'sync-circle' },
};

export function VerdictBadge({ verdict }: { verdict: DisplayedVerdict }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`verdict.${verdict}`)} {...verdictAppearances[verdict]} />;
}
