import type { KeyValueStore } from '@/services/services';

import type { TrustListMode } from '../trust-lists/sources';

export const CONTROL_SETTINGS_KEY = 'plico.dev.controls';

export const BILLING_MODES = ['success', 'cancelled', 'unavailable'] as const;

export interface ControlSettings {
  billingMode: (typeof BILLING_MODES)[number];
  billingDelayMs: number;
  listMode: TrustListMode;
  /** Browser flows and screenshots hide the controls. */
  isHidden: boolean;
}

const DEFAULT_SETTINGS: ControlSettings = {
  billingMode: 'success',
  billingDelayMs: 400,
  listMode: 'current',
  isHidden: false,
};

export async function readControlSettings(storage: KeyValueStore): Promise<ControlSettings> {
  const text = await storage.getItem(CONTROL_SETTINGS_KEY);
  return { ...DEFAULT_SETTINGS, ...JSON.parse(text ?? '{}') };
}

export async function updateControlSettings(
  storage: KeyValueStore,
  changes: Partial<ControlSettings>,
): Promise<ControlSettings> {
  const settings = { ...(await readControlSettings(storage)), ...changes };
  await storage.setItem(CONTROL_SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}
