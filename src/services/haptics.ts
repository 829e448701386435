import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  playStrokeMatched(): void;
  playCharacterCompleted(): void;
}

export const deviceHaptics: Haptics = {
  playStrokeMatched: () => void impactAsync(ImpactFeedbackStyle.Light),
  playCharacterCompleted: () => void notificationAsync(NotificationFeedbackType.Success),
};
