import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

/** A placeholder block; `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-foreground/10 ${className}`} />;
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <Skeleton className="h-14 w-14" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
