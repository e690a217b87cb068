import {
  type CareerEntryInput,
  formatCareerEntry,
  MAX_CAREER_ENTRY_COUNT,
  sortCareerEntries,
} from '@lucarne/contracts';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySlot } from '@/components/ui/EmptySlot';
import { Field } from '@/components/ui/Field';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/i18n/useLanguage';

import { CareerEntryModal } from './CareerEntryModal';

interface CareerFieldProps {
  value: CareerEntryInput[];
  error?: string;
  onChange: (entries: CareerEntryInput[]) => void;
}

interface EntrySelection {
  entry?: CareerEntryInput;
  otherEntries: CareerEntryInput[];
}

export function CareerField({ value: entries, error, onChange }: CareerFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isModalVisible, setIsModalVisible] = useState(false);
  const [selection, setSelection] = useState<EntrySelection>({ otherEntries: [] });
  const isFull = entries.length >= MAX_CAREER_ENTRY_COUNT;

  function openEntry(entry?: CareerEntryInput): void {
    setSelection({ entry, otherEntries: entries.filter((candidate) => candidate !== entry) });
    setIsModalVisible(true);
  }

  function replaceSelectedEntry(replacements: CareerEntryInput[]): void {
    onChange(sortCareerEntries([...replacements, ...selection.otherEntries]));
    setIsModalVisible(false);
  }

  function describeEntry(entry: CareerEntryInput): string {
    const { years, role } = formatCareerEntry(entry, language);
    return compact([years, role]).join(' · ');
  }

  return (
    <Section title={t('profile.fields.careerEntries')}>
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry, index) => (
            <ListRow
              key={index}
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
          visible={isModalVisible}
          entry={selection.entry}
          onSubmit={(entry) => replaceSelectedEntry([entry])}
          onRemove={() => replaceSelectedEntry([])}
          onClose={() => setIsModalVisible(false)}
        />
      </Field>
    </Section>
  );
}
