import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATIONS_MS = { success: 3_000, error: 5_000 };

function presentToast(type: keyof typeof DURATIONS_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('success', message);
}

export function showErrorToast(message: string): void {
  presentToast('error', message);
}
