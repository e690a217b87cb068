import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { OutboxEntry } from '@/services/offline/outboxSlice';
import { type QueuedWrite, selectAllEntries } from '@/services/offline/QueuedWrite';
import { useAppSelector } from '@/store/hooks';

import { OutboxEntryList } from './OutboxEntryList';

function isRefused({ status }: OutboxEntry): boolean {
  return status === 'refused';
}

/** Opens the refused entries of `writes`. The cause of a refusal has often removed their row too. */
export function RefusalBanner({ writes }: { writes: QueuedWrite[] }) {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectAllEntries(state, writes).filter(isRefused).length);
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && count === 0) setIsOpen(false);

  return (
    <>
      {count > 0 && (
        <Pressable
          role="button"
          className="min-h-11 flex-row items-center gap-2 bg-error-tint px-4 py-2 active:opacity-60"
          onPress={() => setIsOpen(true)}
        >
          <Icon icon={CircleAlert} color="error" size={18} />
          <Text className="flex-1">{t('outbox.refusedCount', { count })}</Text>
          <Text variant="strong" color="error">
            {t('outbox.review')}
          </Text>
        </Pressable>
      )}
      <Dialog visible={isOpen} title={t('outbox.refusedTitle')} onClose={() => setIsOpen(false)}>
        <OutboxEntryList writes={writes} isListed={isRefused} />
      </Dialog>
    </>
  );
}
