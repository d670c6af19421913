import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { SpreadLine } from '@/components/spread-line';
import type { Signer } from '@/core/verdict/schema';
import { useColors, type ColorName } from '@/theme/colors';

import { computeValidityScale } from './validity-scale';
import { getSigningTime } from './wording/signer-facts';
import { useTranslator } from './wording/translator';

const TRACK_HEIGHT = 6;
const MARKER_SIZE = 16;

/** The validity period of the signer's certificate, with the signing time marked on it. */
export function ValidityRow({ signer }: { signer: Signer }): ReactElement | null {
  const { t, formatDate } = useTranslator();
  const colors = useColors();
  const [certificate] = signer.chain;
  if (!certificate) return null;

  const scale = computeValidityScale(certificate, signer.verificationTime);
  const insideColor: ColorName = signer.verdict === 'valid' ? 'success' : 'textSecondary';
  const color = scale.isWithinValidity ? insideColor : 'warning';
  const insets = { marginLeft: `${scale.startInset}%`, marginRight: `${scale.endInset}%` } as const;
  return (
    <CardRow accessible style={styles.row}>
      <SpreadLine>
        <AppText variant="label" color="textSecondary">
          {t('validity.label')}
        </AppText>
        <AppText variant="labelStrong" color={color}>
          {t(getSigningTime(signer) ? 'validity.signed' : 'validity.checked', {
            date: formatDate(signer.verificationTime),
          })}
        </AppText>
      </SpreadLine>
      <View style={[styles.track, { backgroundColor: colors.fill }]}>
        <View style={[styles.period, insets, { backgroundColor: colors[color] }]} />
        <View
          style={[
            styles.marker,
            { left: `${scale.markerOffset}%` },
            { backgroundColor: colors[color], borderColor: colors.surface },
          ]}
        />
      </View>
      <SpreadLine style={insets}>
        <AppText variant="label" color="textSecondary">
          {t('validity.from', { date: formatDate(certificate.notBefore) })}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('validity.until', { date: formatDate(certificate.notAfter) })}
        </AppText>
      </SpreadLine>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  track: { borderRadius: TRACK_HEIGHT / 2 },
  period: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, opacity: 0.4 },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
