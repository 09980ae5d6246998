import { toast, Toaster } from 'sonner-native';
import { toApiFailure } from '../data/api-error.ts';
import { describeFailure } from '../locales/describe-failure.ts';
import { MAX_CONTENT_WIDTH, radius, useTheme } from './theme.ts';

export function showToast(message: string, description?: string): void {
  toast.success(message, { description });
}

/** `error` is a translated message, or whatever a request rejected with. */
export function showErrorToast(error: unknown, description?: string): void {
  const message = typeof error === 'string' ? error : describeFailure(toApiFailure(error));
  toast.error(message, { description, important: true });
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
