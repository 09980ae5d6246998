import { Linking } from 'react-native';
import { showErrorToast } from '../../ui/index.ts';

export function openLink(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}
