import { createErrorMap, MAX_MESSAGE_BODY_LENGTH, messageInputSchema } from '@lucarne/contracts';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Field, getInputClasses } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/i18n/useLanguage';
import { useThemeColors } from '@/theme/ThemeProvider';

/** Holds the text itself, so a keystroke does not re-render the messages. */
export function MessageComposer({ onSend }: { onSend: (body: string) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useThemeColors();
  const [text, setText] = useState('');
  const body = messageInputSchema.shape.body.safeParse(text, { error: createErrorMap(language) });
  const error = text.length > MAX_MESSAGE_BODY_LENGTH ? body.error?.issues[0]?.message : undefined;
  useDiscardGuard(text.trim() !== '');

  function sendText(): void {
    if (!body.success) return;
    onSend(body.data);
    setText('');
  }

  return (
    <Field error={error}>
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={t('network.thread.input')}
          placeholder={t('network.thread.input')}
          placeholderTextColor={colors['foreground-secondary']}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          className={getInputClasses({
            isTextInput: true,
            isInvalid: error !== undefined,
            class: 'max-h-32 flex-1 py-3',
          })}
          value={text}
          onChangeText={setText}
        />
        <IconButton
          outlined
          icon={SendHorizontal}
          color="surface"
          label={t('common.actions.send')}
          disabled={!body.success}
          className="border-primary bg-primary"
          onPress={sendText}
        />
      </View>
    </Field>
  );
}
