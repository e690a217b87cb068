import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ProfessionalProfile } from '@/components/network/ProfessionalProfile';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import type { StackScreenProps } from '@/navigation/routes';
import { useGetProfessionalQuery } from '@/services/network/professionalsApi';

export function ProfessionalDetailScreen({ route }: StackScreenProps<'ProfessionalDetail'>) {
  const { t } = useTranslation();
  const query = useGetProfessionalQuery(route.params.userId);
  const user = query.currentData;

  const header = (
    <ScreenHeader
      title={t('navigation.tabs.Profile')}
      actions={user && <SafetyMenu userId={user.id} displayName={user.displayName} />}
    />
  );

  return (
    <QueryScreen header={header} query={query}>
      {(professional) => <ProfessionalProfile professional={professional} />}
    </QueryScreen>
  );
}
