import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { verdictAppearances } from '@/components/verdict-badge';
import type { Signer } from '@/core/verdict/schema';
import { toneColors } from '@/theme/colors';

import { IconLine } from './finding-line';
import { describeReason } from './wording/describe-reason';
import { useTranslator } from './wording/translator';

interface ReasonRowProps {
  signer: Signer;
  hasWarnings: boolean;
}

export function ReasonRow({ signer, hasWarnings }: ReasonRowProps): ReactElement {
  const translator = useTranslator();
  const { title, description, action } = describeReason(signer, translator);
  const nextStep = action ?? (hasWarnings ? translator.t('reasons.verified.action') : null);
  const { tone, icon } = verdictAppearances[signer.verdict];
  const color = toneColors[tone].foreground;
  return (
    <CardRow accessible>
      <IconLine icon={signer.verdict === 'valid' ? 'ribbon' : icon} color={color}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
        {nextStep && (
          <AppText variant="labelStrong" style={styles.nextStep}>
            {nextStep}
          </AppText>
        )}
      </IconLine>
    </CardRow>
  );
}

const styles = StyleSheet.create({ nextStep: { marginTop: 4 } });
