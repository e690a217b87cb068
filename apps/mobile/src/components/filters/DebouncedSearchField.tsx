import { MAX_NAME_LENGTH } from '@lucarne/contracts';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { SearchField } from '@/components/ui/SearchField';

const SEARCH_DEBOUNCE_MS = 350;

interface DebouncedSearchFieldProps {
  label: string;
  value: string;
  className?: string;
  /** Called once typing pauses, and at once on submission or when the field is cleared. */
  onChange: (text: string) => void;
}

/** Holds the pending text itself, so a keystroke does not re-render the parent. */
export function DebouncedSearchField({ value, onChange, ...props }: DebouncedSearchFieldProps) {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const [scheduleCommit] = useState(() =>
    debounce((commit: () => void) => commit(), SEARCH_DEBOUNCE_MS),
  );
  useEffect(() => () => scheduleCommit.cancel(), [scheduleCommit]);

  function changeText(text: string) {
    setPendingText(text);
    scheduleCommit(() => {
      onChange(text);
      setPendingText(null);
    });
    if (text === '') scheduleCommit.flush();
  }

  return (
    <SearchField
      {...props}
      value={pendingText ?? value}
      maxLength={MAX_NAME_LENGTH}
      onChangeText={changeText}
      onSubmitEditing={() => scheduleCommit.flush()}
    />
  );
}
