import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { useDevice } from '@/device/DeviceContext';

const CREDITS = [
  {
    subject: 'cities',
    source: { name: 'GeoNames', url: 'https://www.geonames.org' },
    licence: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  },
  {
    subject: 'countries',
    source: { name: 'Unicode CLDR', url: 'https://cldr.unicode.org' },
    licence: { name: 'Unicode-3.0', url: 'https://www.unicode.org/license.txt' },
  },
  {
    subject: 'flags',
    source: { name: 'circle-flags', url: 'https://github.com/HatScripts/circle-flags' },
    licence: { name: 'MIT', url: 'https://opensource.org/license/mit' },
  },
  {
    subject: 'map',
    source: { name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
    licence: { name: 'BSD-3-Clause', url: 'https://opensource.org/license/bsd-3-clause' },
  },
  {
    subject: 'font',
    source: { name: 'Inter', url: 'https://github.com/rsms/inter' },
    licence: { name: 'SIL OFL 1.1', url: 'https://scripts.sil.org/OFL' },
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const showError = useShowError();
  const openPage = (url: string) => browser.openPage(url).catch(showError);

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.credits.title')} />}>
      {CREDITS.map(({ subject, source, licence }) => (
        <ListGroup key={subject}>
          <ListRow
            title={source.name}
            description={t(`settings.credits.${subject}`)}
            onPress={() => openPage(source.url)}
          />
          <ListRow
            title={t('settings.credits.licence')}
            value={licence.name}
            onPress={() => openPage(licence.url)}
          />
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
