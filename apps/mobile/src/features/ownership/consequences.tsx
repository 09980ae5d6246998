import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Icon, Row, Text } from '../../ui/index.ts';

type HomePart = 'history' | 'rules' | 'people' | 'tariff' | 'equipment';

function PartList({ parts, isErased }: { parts: HomePart[]; isErased: boolean }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="strong" role="heading" aria-level={2}>
        {t(isErased ? 'ownership.erased' : 'ownership.kept')}
      </Text>
      {parts.map((part) => (
        <Row key={part} gap="sm" align="flex-start">
          <Icon icon={isErased ? X : Check} color={isErased ? 'danger' : 'success'} />
          <Text>{t(`ownership.parts.${part}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** What an irreversible action erases and what it keeps. */
export function Consequences({ erased, kept }: { erased: HomePart[]; kept?: HomePart[] }) {
  return (
    <Card>
      <PartList parts={erased} isErased />
      {kept && <Divider />}
      {kept && <PartList parts={kept} isErased={false} />}
    </Card>
  );
}
