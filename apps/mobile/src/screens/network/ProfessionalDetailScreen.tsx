import { useTranslation } from 'react-i18next';

import { ProfessionalProfile } from '@/components/network/ProfessionalProfile';
import { QueryScreen } from '@/components/query/QueryScreen';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import type { StackScreenProps } from '@/navigation/routes';
import { ScreenHeader } from '@/navigation/ScreenHeader';
import { useGetProfessionalQuery } from '@/services/professionalsApi';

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
