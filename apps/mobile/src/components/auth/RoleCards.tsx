import { type Role, ROLES } from '@lucarne/contracts';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/RowText';

const ROLE_ICONS = { player: Shirt, scout: Binoculars, club: Shield, agent: Handshake };

interface RoleCardProps {
  value: Role;
  selected: boolean;
  onPress: () => void;
}

function RoleCard({ value, selected, onPress }: RoleCardProps) {
  const { t } = useTranslation();
  const title = t(`football.roles.${value}`);
  const description = t(`auth.rolePicker.roleDescriptions.${value}`);
  const stateClasses = selected ? 'border-primary bg-primary-tint' : 'border-border bg-surface';

  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={selected}
      accessibilityHint={description}
      className={`flex-row items-center gap-3 border p-3 active:opacity-60 ${stateClasses}`}
      onPress={onPress}
    >
      <Icon icon={ROLE_ICONS[value]} color="primary" size={26} />
      <RowText title={title} description={description} />
      <Icon icon={selected ? CircleCheck : Circle} color={selected ? 'primary' : 'border-input'} />
    </Pressable>
  );
}

interface RoleCardsProps {
  value: Role | undefined;
  error?: string;
  onChange: (role: Role) => void;
}

export function RoleCards({ value, error, onChange }: RoleCardsProps) {
  const { t } = useTranslation();
  return (
    <Field error={error && t('auth.rolePicker.roleRequired')}>
      <View role="radiogroup" aria-label={t('auth.rolePicker.roleLabel')} className="gap-2">
        {ROLES.map((role) => (
          <RoleCard
            key={role}
            value={role}
            selected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
}
