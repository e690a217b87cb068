import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type OutboxEntry, selectOutbox } from '@/services/offline/outboxSlice';
import type { QueuedWrite } from '@/services/offline/QueuedWrite';
import { useAppSelector } from '@/store/hooks';

import { OutboxStatus } from './OutboxStatus';

interface OutboxEntryListProps {
  writes: QueuedWrite[];
  isListed?: (entry: OutboxEntry) => boolean;
}

/** A card for each entry of `writes`, for unsent work that has no row, such as a deletion. */
export function OutboxEntryList({ writes, isListed = () => true }: OutboxEntryListProps) {
  const entries = useAppSelector(selectOutbox);

  return entries.filter(isListed).map((entry) => {
    const write = writes.find(({ definition }) => definition.type === entry.type);
    if (write === undefined) return null;
    return (
      <Card key={entry.id} className="gap-1.5 p-3">
        <Text variant="strong" selectable>
          {write.definition.getLabel(entry.payload)}
        </Text>
        <OutboxStatus write={write} entry={entry} />
      </Card>
    );
  });
}
