import type { TransferKind } from '@home-energy/core/api/ownership';
import type { AssignableRole, ReceivedOffer } from '@home-energy/core/api/people';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useIsOnline, useOpenHome, useOptionalHome } from '../../data/index.ts';
import {
  Button,
  Card,
  Column,
  IconDisc,
  Row,
  showErrorToast,
  showToast,
  Text,
  useFormat,
} from '../../ui/index.ts';

const OFFER_ICONS = { member: User, installer: Wrench, swap: KeyRound, 'move-out': KeyRound };

interface OfferCardProps {
  offer: ReceivedOffer;
  kind: AssignableRole | TransferKind;
  onAccept(): Promise<{ homeId: string }>;
  onDecline(): Promise<unknown>;
}

function AnswerButtons({ offer, kind, onAccept, onDecline }: OfferCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const openHome = useOpenHome();
  const openHomeId = useOptionalHome()?.id;
  const [pendingAnswer, setPendingAnswer] = useState<'accept' | 'decline'>();

  async function acceptAndOpenHome() {
    const { homeId } = await onAccept();
    showToast(t(`offers.accepted.${kind}`, { homeName: offer.homeName }));
    if (homeId === openHomeId) navigation.popTo('Tabs');
    else openHome(homeId);
  }

  function sendAnswer(answer: 'accept' | 'decline') {
    setPendingAnswer(answer);
    const request = answer === 'accept' ? acceptAndOpenHome() : onDecline();
    void request.catch(showErrorToast).finally(() => setPendingAnswer(undefined));
  }

  return (
    <Row gap="sm">
      {(['decline', 'accept'] as const).map((answer) => (
        <Button
          key={answer}
          variant={answer === 'accept' ? 'primary' : 'secondary'}
          label={t(`offers.${answer}`)}
          disabled={!isOnline || pendingAnswer !== undefined}
          loading={pendingAnswer === answer}
          onPress={() => sendAnswer(answer)}
          style={{ flex: 1 }}
        />
      ))}
    </Row>
  );
}

export function OfferCard(props: OfferCardProps) {
  const { homeName, ownerName, expiresAt } = props.offer;
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const isOnline = useIsOnline();
  return (
    <Card role="group" aria-label={homeName}>
      <Row>
        <IconDisc icon={OFFER_ICONS[props.kind]} size={44} />
        <Column flex gap="none">
          <Text variant="heading" role="heading" aria-level={2}>
            {homeName}
          </Text>
          <Text variant="caption" color="secondary">
            {t('offers.answerBy', { date: formatInstantDate(expiresAt, 'dayMonth') })}
          </Text>
        </Column>
      </Row>
      <Text>{t(`offers.details.${props.kind}`, { ownerName })}</Text>
      <AnswerButtons {...props} />
      {!isOnline && (
        <Text variant="caption" color="secondary" align="center">
          {t('common.offline')}
        </Text>
      )}
    </Card>
  );
}
