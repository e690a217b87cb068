import type { LabelledValue, PlayerDetail } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextSection } from '@/components/ui/TextSection';

import { CareerSection } from './CareerSection';
import { PositionDiagram } from './PositionDiagram';
import { useFormattedPlayer } from './useFormattedPlayer';

function AttributeRow({ label, value, country }: LabelledValue) {
  return (
    <View accessible className="flex-row gap-3 border-b border-border px-3.5 py-2.5">
      <Text color="foreground-secondary" className="w-2/5">
        {label}
      </Text>
      <View className="flex-1 flex-row items-center gap-2">
        {country !== undefined && <Flag decorative country={country} />}
        <Text variant="strong" className="flex-1">
          {value}
        </Text>
      </View>
    </View>
  );
}

/** The sections that a profile and the CV preview have in common. */
export function PlayerSections({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation();
  const formattedPlayer = useFormattedPlayer(player);

  return (
    <>
      <CareerSection player={formattedPlayer} />
      <Section title={t('profile.attributes')}>
        <ListGroup>
          {formattedPlayer.attributes.map((attribute) => (
            <AttributeRow key={attribute.label} {...attribute} />
          ))}
        </ListGroup>
      </Section>
      <TextSection title={t('profile.fields.objectives')} text={player.objectives} />
      <Section title={t('profile.fields.positions')}>
        <PositionDiagram positions={player.positions} names={formattedPlayer.positionNames} />
      </Section>
    </>
  );
}
