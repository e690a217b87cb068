import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const QUIET_ZONE_RATIO = 0.08;

interface LinkQrCodeProps {
  url: string;
  size: number;
  /** The default names a profile link. */
  label?: string;
}

/** Black on white in both themes: some scanners cannot read an inverted code. */
export function LinkQrCode({ url, size, label }: LinkQrCodeProps) {
  const { t } = useTranslation();
  const quietZone = Math.round(size * QUIET_ZONE_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('share.qrCode')}
      className="bg-white"
      style={{ padding: quietZone }}
    >
      <QRCode value={url} size={size - 2 * quietZone} />
    </View>
  );
}
