import { bibNumberSchema, type RosterItem } from '@lucarne/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { FormNumberField } from '@/components/form/FormNumberField';
import { useZodForm } from '@/components/form/useZodForm';
import { Chip } from '@/components/ui/Chip';
import {
  firstBibNumberChanged,
  selectFirstBibNumber,
} from '@/services/roster/firstBibNumbersSlice';
import { findFreeBibNumber } from '@/services/roster/rosterRules';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const formSchema = z.object({ bibNumber: bibNumberSchema });

interface NextBibButtonProps {
  opportunityId: string;
  entries: RosterItem[];
}

/** Shows the bib of the next check-in, and sets the first bib of this phone. */
export function NextBibButton({ opportunityId, entries }: NextBibButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const firstBibNumber = useAppSelector((state) => selectFirstBibNumber(state, opportunityId));
  const [isOpen, setIsOpen] = useState(false);
  const form = useZodForm(formSchema, { values: { bibNumber: String(firstBibNumber) } });

  return (
    <>
      <Chip
        label={t('roster.bib.next', { number: findFreeBibNumber(entries, firstBibNumber) })}
        trailingIcon={Pencil}
        className="max-w-[60%]"
        onPress={() => setIsOpen(true)}
      />
      <FormDialog
        visible={isOpen}
        title={t('roster.bib.numbering')}
        form={form}
        submitLabel={t('common.actions.save')}
        onSubmit={({ bibNumber }) =>
          Promise.resolve(dispatch(firstBibNumberChanged({ opportunityId, bibNumber })))
        }
        onClose={() => setIsOpen(false)}
      >
        <FormNumberField
          autoFocus
          selectTextOnFocus
          control={form.control}
          name="bibNumber"
          label={t('roster.bib.first')}
          hint={t('roster.bib.firstHint')}
        />
      </FormDialog>
    </>
  );
}
