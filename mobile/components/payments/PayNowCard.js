import {formatDate} from '@otterlane/domain/dateFormats';
import {formatDecimalAmount, formatMoney} from '@otterlane/domain/money';
import {createPayNowCode} from '@otterlane/domain/payNowCode';
import {formatPayNowProxy} from '@otterlane/domain/payNowProxy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {useSaveQr} from '../../src/hooks/useSaveQr';
import {useToday} from '../../src/hooks/useToday';
import {createStylesHook} from '../../src/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {DetailGroup} from '../DetailGroup';
import {Column} from '../layout/Flex';
import {CopyableItem} from './CopyableItem';
import {useAudience} from './useAudience';

const QR_SIZE = 224;
// Scanners need a margin of four modules, and a PayNow code is more than 36 modules wide.
const QUIET_ZONE_SIZE = Math.ceil((QR_SIZE / 36) * 4);

/** The QR and the details for a manual transfer. Renders nothing unless the invoice is payable. */
export function PayNowCard({invoice}) {
  const {issuer, number, totalCents} = invoice;
  const {t} = useTranslation('payments');
  const styles = useStyles();
  const audience = useAudience();
  const {svgRef, saveQr, isSaving} = useSaveQr(`PayNow-${number}.png`);
  const payNowCode = createPayNowCode(invoice, useToday(issuer.timezone));
  if (!payNowCode) {
    return null;
  }
  return (
    <DetailGroup title={t('payNow.title', {context: audience})}>
      <Column gap={10} style={styles.qrSection}>
        <View accessible role="img" aria-label={t('qr.label')} style={styles.qrFrame}>
          <QRCode
            value={payNowCode.payload}
            size={QR_SIZE}
            quietZone={QUIET_ZONE_SIZE}
            getRef={svg => {
              svgRef.current = svg;
            }}
          />
        </View>
        <AppText variant="caption" tone="secondaryText" isCentered>
          {t('qr.validUntil', {date: formatDate(payNowCode.expiresOn)})}
        </AppText>
        <Button
          label={t('qr.save')}
          icon="tray-arrow-down"
          variant={audience === 'parent' ? 'filled' : 'tinted'}
          isLoading={isSaving}
          onPress={saveQr}
        />
        <AppText variant="detail" tone="secondaryText" isCentered>
          {t('qr.hint', {context: audience})}
        </AppText>
      </Column>
      <CopyableItem
        label={t(`payNow.proxy.${issuer.payNowType}`)}
        title={formatPayNowProxy(issuer.payNowProxy)}
        detail={issuer.name}
      />
      <CopyableItem
        label={t('payNow.amount')}
        title={formatMoney(totalCents)}
        clipboardText={formatDecimalAmount(totalCents)}
      />
      <CopyableItem label={t('payNow.reference')} title={number} />
    </DetailGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  qrSection: {padding: 14},
  qrFrame: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 14,
    overflow: 'hidden',
  },
}));
