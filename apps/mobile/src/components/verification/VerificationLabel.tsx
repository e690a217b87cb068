import type { Role } from '@lucarne/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';

const LABEL_STYLES = {
  verified: { tone: 'success', icon: BadgeCheck },
  unverified: { tone: 'warning', icon: CircleAlert },
} as const;

interface VerificationLabelProps {
  isVerified: boolean;
  /** Shown before an inline label. */
  userRole?: Role;
  /** A chip has its own background, so it suits a header of any colour. */
  variant?: 'inline' | 'chip';
}

/** Accompanies the name of every club, scout and agent. */
export function VerificationLabel({
  isVerified,
  userRole,
  variant = 'inline',
}: VerificationLabelProps) {
  const { t } = useTranslation();
  const state = isVerified ? 'verified' : 'unverified';
  const { tone, icon } = LABEL_STYLES[state];
  const label = t(`verification.label.${state}`);

  if (variant === 'chip') return <StatusChip tone={tone} icon={icon} label={label} />;
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2">
      {userRole && <Text color="foreground-secondary">{t(`football.roles.${userRole}`)}</Text>}
      <View className="shrink flex-row items-center gap-1">
        <Icon icon={icon} color={TONES[tone].color} size={14} />
        <Text variant="label" color={TONES[tone].color} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
