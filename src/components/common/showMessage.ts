import { AccessibilityInfo } from 'react-native';
import { showMessage as showFlashMessage } from 'react-native-flash-message';

const SUCCESS_DURATION_MS = 2_000;
const ERROR_DURATION_MS = 5_000;

function showMessage(type: 'success' | 'danger', duration: number, title: string, detail?: string) {
  showFlashMessage({ type, duration, message: title, description: detail });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

export function showSuccessMessage(title: string, detail?: string): void {
  showMessage('success', SUCCESS_DURATION_MS, title, detail);
}

export function showErrorMessage(title: string, detail?: string): void {
  showMessage('danger', ERROR_DURATION_MS, title, detail);
}
