import { Linking } from 'react-native';
import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n/i18n';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('orders.openFailed'), 'critical'));
}
