import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInputClasses } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className = '', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <View className={`justify-center ${className}`}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={getInputClasses({ isTextInput: true, class: 'pl-10 pr-11' })}
        {...inputProps}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon icon={Search} size={18} />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.actions.clear')}
          color="foreground-secondary"
          className="absolute right-0.5"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
