import type { OpportunityChange } from '@lucarne/contracts';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

function ChangedField({ change: { field, oldValue, newValue } }: { change: OpportunityChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatValue(value: string | null): string {
    if (value === null) return t('applications.changes.noValue');
    return field === 'eventDate' ? upperFirst(formatDate(value, 'full')) : value;
  }

  return (
    <View accessible>
      <Text variant="label" color="foreground-secondary">
        {field === 'city' ? t('geo.city') : t(`opportunities.fields.${field}`)}
      </Text>
      {field === 'geo' ? (
        <Text variant="strong">{t('applications.changes.pinMoved')}</Text>
      ) : (
        <>
          <Text variant="strong">{formatValue(newValue)}</Text>
          <Text variant="caption" color="foreground-secondary">
            {t('applications.changes.oldValue', { value: formatValue(oldValue) })}
          </Text>
        </>
      )}
    </View>
  );
}

/** The new and the old value of each field that one edit changed. */
export function OpportunityChanges({ changes }: { changes: OpportunityChange[] }) {
  return (
    <View className="mt-2 gap-3 border border-border bg-surface p-3">
      {changes.map((change) => (
        <ChangedField key={change.field} change={change} />
      ))}
    </View>
  );
}
