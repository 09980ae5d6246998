import { SECOND_MS } from '@home-energy/core/durations';
import { useFormikContext } from 'formik';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../data/index.ts';
import { EmptyState } from '../../ui/index.ts';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

function RetryView() {
  const { t } = useTranslation();
  const { apiClient } = useRuntime();
  const { submitForm, setErrors, isSubmitting } = useFormikContext();

  // This view reports the failure, so the form returns without an error of its own.
  useEffect(() => {
    if (!isSubmitting) setErrors({});
  }, [isSubmitting, setErrors]);

  useEffect(() => {
    const interval = setInterval(() => void apiClient.probeServer(), PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiClient]);

  return (
    <EmptyState
      icon={CloudOff}
      title={t('accounts.unreachableTitle')}
      message={t('accounts.unreachableMessage')}
      action={{ label: t('common.retry'), loading: isSubmitting, onPress: () => void submitForm() }}
    />
  );
}

/** Inside a `Form`, replaces its fields with a retry screen until the server answers again. */
export function ReachabilityGate({ children }: PropsWithChildren) {
  const isReachable = useAppSelector((state) => state.connection.isApiReachable);
  return isReachable ? children : <RetryView />;
}
