import {
  type CareerEntry,
  formatCareerEntry,
  MAX_CAREER_ENTRY_COUNT,
  sortCareerEntries,
} from '@lucarne/contracts';
import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySlot } from '@/components/ui/EmptySlot';
import { Field } from '@/components/ui/Field';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/i18n/useLanguage';
import { careerFormChanged, fieldEntered } from '@/services/profile/profileInputSlice';
import { useAppDispatch } from '@/store/hooks';

import { CareerEntryModal, type CareerOwner } from './CareerEntryModal';

interface CareerFieldProps {
  owner: CareerOwner;
  value: CareerEntry[];
  error?: string;
  onChange: (entries: CareerEntry[]) => void;
}

export function CareerField({ owner, value: entries, error, onChange }: CareerFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [isModalVisible, setIsModalVisible] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<CareerEntry>();
  const isFull = entries.length >= MAX_CAREER_ENTRY_COUNT;

  function openEntry(entry?: CareerEntry): void {
    setSelectedEntry(entry);
    setIsModalVisible(true);
  }

  function closeModal(): void {
    dispatch(careerFormChanged(undefined));
    setIsModalVisible(false);
  }

  function replaceSelectedEntry(replacements: CareerEntry[]): void {
    // A refetch can have changed `entries`, the selected one included, while the modal was open.
    const otherEntries = entries.filter(({ id }) => id !== selectedEntry?.id);
    const startValue = sortCareerEntries(compact([selectedEntry, ...otherEntries]));
    const value = sortCareerEntries([...replacements, ...otherEntries]);
    if (!isEqual(value, startValue)) {
      dispatch(fieldEntered({ name: 'careerEntries', value, startValue }));
      onChange(value);
    }
    closeModal();
  }

  function describeEntry(entry: CareerEntry): string {
    const { years, role } = formatCareerEntry(entry, language);
    return compact([years, role]).join(' · ');
  }

  return (
    <Section title={t('profile.fields.careerEntries')}>
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.clubName}
              description={describeEntry(entry)}
              onPress={() => openEntry(entry)}
            />
          ))}
        </ListGroup>
      )}
      <Field
        error={error}
        hint={isFull ? t('profile.career.limit', { max: MAX_CAREER_ENTRY_COUNT }) : undefined}
      >
        {!isFull && (
          <EmptySlot
            label={t('profile.career.add')}
            description={entries.length === 0 ? t('profile.career.addDescription') : undefined}
            onPress={() => openEntry()}
          />
        )}
        <CareerEntryModal
          {...owner}
          visible={isModalVisible}
          entry={selectedEntry}
          onSubmit={(entry) => replaceSelectedEntry([{ ...entry, id: entry.id ?? randomUUID() }])}
          onRemove={() => replaceSelectedEntry([])}
          onClose={closeModal}
        />
      </Field>
    </Section>
  );
}
