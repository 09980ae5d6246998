import { toast, Toaster } from 'sonner-native';
import { toApiFailure } from '../data/api-error.ts';
import { describeFailure } from '../locales/describe-failure.ts';
import { announceOnIos } from './announce.ts';
import { MAX_CONTENT_WIDTH, radius, useTheme } from './theme.ts';

function presentToast(type: 'success' | 'error', message: string, description?: string) {
  const text = `${message} ${description ?? ''}`;
  // The id makes a repeated toast replace the first, instead of covering more of the screen.
  toast[type](message, { id: text, description, important: type === 'error' });
  announceOnIos(text);
}

export function showToast(message: string, description?: string): void {
  presentToast('success', message, description);
}

/** `error` is a translated message, or whatever a request rejected with. */
export function showErrorToast(error: unknown, description?: string): void {
  const message = typeof error === 'string' ? error : describeFailure(toApiFailure(error));
  presentToast('error', message, description);
}

export function ToastHost() {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      fullWindowOverlay={false}
      theme={isDark ? 'dark' : 'light'}
      toastOptions={{
        toastContainerStyle: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
        style: {
          backgroundColor: colors.card,
          borderColor: colors.outline,
          borderWidth: 1,
          borderRadius: radius.card,
        },
        titleStyle: { color: colors.text },
        descriptionStyle: { color: colors.secondary },
      }}
    />
  );
}
