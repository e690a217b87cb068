import {
  type CareerEntryInput,
  createCareerEntryInputSchema,
  createCareerYearsCheck,
  getUtcDate,
  type PlayerProfile,
} from '@lucarne/contracts';
import cloneDeep from 'lodash/cloneDeep';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedClose } from '@/components/form/useGuardedClose';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/components/ui/useConfirm';
import { careerFormChanged } from '@/services/profile/profileInputSlice';
import { useAppStore } from '@/store/hooks';

import { CareerEntryFields } from './CareerEntryFields';

const EMPTY_VALUES = {
  clubName: '',
  fromYear: '',
  toYear: '',
  positions: [],
  country: null,
  level: null,
  appearanceCount: '',
  goalCount: '',
  assistCount: '',
  cleanSheetCount: '',
  notes: '',
};

/** The values of the profile form that an entry depends on. */
export type CareerOwner = Pick<PlayerProfile, 'birthDate' | 'positions' | 'genderCategory'>;

interface CareerEntryModalProps extends CareerOwner {
  visible: boolean;
  /** Undefined for a new entry. */
  entry: CareerEntryInput | undefined;
  onSubmit: (entry: CareerEntryInput) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function CareerEntryModal({
  visible,
  entry,
  birthDate,
  positions,
  genderCategory,
  onSubmit,
  onRemove,
  onClose,
}: CareerEntryModalProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const schema = useMemo(() => {
    const currentDate = getUtcDate(new Date());
    const yearsCheck = createCareerYearsCheck(
      { birthDate, careerEntries: entry ? [entry] : [] },
      currentDate,
    );
    return createCareerEntryInputSchema(currentDate).check(yearsCheck);
  }, [birthDate, entry]);
  const { control, formState, handleSubmit, reset, subscribe } = useZodForm(schema, {
    defaultValues: EMPTY_VALUES,
  });
  const requestClose = useGuardedClose(formState, onClose);

  // The input is stored while the modal is open, so it returns after a restart.
  useLayoutEffect(() => {
    if (!visible) return;
    const entryId = entry?.id ?? null;
    const { careerForm } = store.getState().profileInput;
    reset(entry ?? EMPTY_VALUES);
    if (careerForm?.entryId === entryId) reset(careerForm.values, { keepDefaultValues: true });

    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (name) store.dispatch(careerFormChanged({ entryId, values: cloneDeep(values) }));
      },
    });
  }, [entry, reset, store, subscribe, visible]);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.career.removeTitle'),
      message: t('profile.career.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      destructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <FullScreenModal
      visible={visible}
      title={t(entry ? 'profile.career.edit' : 'profile.career.add')}
      actions={
        entry && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('common.actions.removeItem', { label: entry.clubName })}
            onPress={confirmRemoval}
          />
        )
      }
      onClose={requestClose}
    >
      <FormScreen
        footer={<Button label={t('common.actions.done')} onPress={handleSubmit(onSubmit)} />}
      >
        <CareerEntryFields
          control={control}
          genderCategory={genderCategory}
          isGoalkeeper={positions.includes('GK')}
        />
      </FormScreen>
    </FullScreenModal>
  );
}
