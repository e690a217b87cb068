import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

export function ProfileSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-5">
      <Card className="flex-row">
        <Skeleton className="h-32 w-[104px]" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-6 w-4/5" />
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-4 w-3/5" />
        </View>
      </Card>
      <Skeleton className="h-16" />
      <Skeleton className="h-48" />
    </View>
  );
}
