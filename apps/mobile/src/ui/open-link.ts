import { Linking } from 'react-native';
import { showErrorToast } from './toast.tsx';

export function openLink(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}
