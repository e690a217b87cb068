import type { PlayerDetail } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/components/geo/Flag';
import { FactGrid } from '@/components/ui/FactGrid';
import { Section } from '@/components/ui/Section';
import { TextSection } from '@/components/ui/TextSection';
import { useLanguage } from '@/i18n/useLanguage';
import { listAttributes } from '@/utils/playerFacts';

import { CareerSection } from './CareerSection';
import { PositionDiagram } from './PositionDiagram';

/** The sections that a profile and the CV preview have in common. */
export function PlayerSections({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = listAttributes(player, language).map(({ country, ...fact }) => ({
    ...fact,
    leading: country !== undefined && <Flag decorative country={country} />,
  }));

  return (
    <>
      <Section title={t('profile.attributes')}>
        <FactGrid facts={facts} />
      </Section>
      <Section title={t('profile.fields.positions')}>
        <PositionDiagram positions={player.positions} />
      </Section>
      <TextSection title={t('profile.fields.objectives')} text={player.objectives} />
      <CareerSection entries={player.careerEntries} />
    </>
  );
}
