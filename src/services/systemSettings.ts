import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  open(): void;
}

export const deviceSystemSettings: SystemSettings = {
  open: () => void openSettings(),
};
