import { shallowEqual } from 'react-redux';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { OutboxEntry } from '@/services/offline/outboxSlice';
import { type QueuedWrite, selectAllEntries } from '@/services/offline/QueuedWrite';
import { useAppSelector } from '@/store/hooks';

import { OutboxStatus } from './OutboxStatus';

interface OutboxEntryListProps<Payload extends object> {
  writes: QueuedWrite<Payload>[];
  isListed?: (entry: OutboxEntry<Payload>) => boolean;
  cardClassName?: string;
}

/** A card for each entry of `writes`, for unsent work that has no row, such as a deletion. */
export function OutboxEntryList<Payload extends object>({
  writes,
  isListed = () => true,
  cardClassName = '',
}: OutboxEntryListProps<Payload>) {
  const entries = useAppSelector((state) => selectAllEntries(state, writes), shallowEqual);

  return writes.flatMap((write) =>
    entries
      .filter((entry) => entry.type === write.definition.type && isListed(entry))
      .map((entry) => (
        <Card key={entry.id} className={`gap-1.5 p-3 ${cardClassName}`}>
          <Text variant="strong" selectable>
            {write.definition.getLabel(entry.payload)}
          </Text>
          <OutboxStatus write={write} entry={entry} />
        </Card>
      )),
  );
}
