import { Banner } from '../../ui/index.ts';
import { useSetTariffAction } from './use-set-tariff-action.ts';

export function MissingTariffBanner({ message }: { message: string }) {
  return <Banner message={message} action={useSetTariffAction()} />;
}
