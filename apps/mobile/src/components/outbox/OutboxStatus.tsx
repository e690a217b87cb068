import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasFailed, type OutboxEntry } from '@/services/offline/outboxSlice';
import type { QueuedWrite } from '@/services/offline/QueuedWrite';
import { useAppDispatch } from '@/store/hooks';

const STATUS_STYLES = {
  queued: { icon: Clock, color: 'foreground-secondary' },
  sending: { icon: CloudUpload, color: 'foreground-secondary' },
  failed: { icon: TriangleAlert, color: 'warning' },
  refused: { icon: CircleAlert, color: 'error' },
  conflict: { icon: TriangleAlert, color: 'warning' },
} as const;

/** One line with no control, so it fits inside a pressable row. Renders nothing without `status`. */
export function OutboxLabel({ status }: { status: OutboxEntry['status'] | undefined }) {
  const { t } = useTranslation();
  if (status === undefined) return null;
  const { icon, color } = STATUS_STYLES[status];

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} color={color} size={14} />
      <Text variant="label" color={color} className="shrink">
        {t(`outbox.status.${status}`)}
      </Text>
    </View>
  );
}

/** Returns a function that removes an entry after a confirmation. */
export function useDiscardEntry(write: QueuedWrite): (key: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async (key) => {
    const isConfirmed = await confirm({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('outbox.discardConfirm'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(write.removeEntry(key));
  };
}

interface FailureDetailsProps {
  write: QueuedWrite;
  entry: OutboxEntry;
}

function FailureDetails({ write, entry }: FailureDetailsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const discardEntry = useDiscardEntry(write);
  const getErrorMessage = useErrorMessage();
  const key = write.definition.getKey(entry.payload);

  return (
    <>
      <Text variant="caption" color="foreground-secondary">
        {entry.status === 'refused'
          ? getErrorMessage(entry.error)
          : (entry.error?.detail ?? t('outbox.willRetry'))}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('common.actions.retry')}
          className="min-h-11"
          onPress={() => dispatch(write.retryEntry(key))}
        />
        <Button variant="tertiary" label={t('outbox.discard')} onPress={() => discardEntry(key)} />
      </View>
    </>
  );
}

interface OutboxStatusProps {
  write: QueuedWrite;
  entry: OutboxEntry | undefined;
  className?: string;
}

/** The status of an unsent write and, after a failure, its cause with Retry and Discard. */
export function OutboxStatus({ write, entry, className = '' }: OutboxStatusProps) {
  if (entry === undefined) return null;
  // The first retry is immediate. From the second, the user would wait with no explanation.
  const isInBackoff = entry.status === 'queued' && entry.failureCount > 1;

  return (
    <View aria-live="polite" className={`gap-1.5 ${className}`}>
      <OutboxLabel status={isInBackoff ? 'failed' : entry.status} />
      {(isInBackoff || hasFailed(entry)) && <FailureDetails write={write} entry={entry} />}
    </View>
  );
}
