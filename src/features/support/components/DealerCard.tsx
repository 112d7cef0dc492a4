import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  buildEmailUrl,
  buildPhoneUrl,
} from '../../../services/support/contactUrls';
import type { ListedDealer } from '../../../services/support/sortDealers';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useOpenUrl } from '../hooks/useOpenUrl';

interface DealerCardProps {
  dealer: ListedDealer;
  isSelected: boolean;
  onSelect: () => void;
}

export function DealerCard({
  dealer: { name, region, distanceM, phone, email },
  isSelected,
  onSelect,
}: DealerCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const openUrl = useOpenUrl();
  return (
    <Card isHighlighted={isSelected} style={styles.card} testID="dealer-card">
      <Touchable
        accessibilityHint={t('support.dealers.showOnMap')}
        onPress={onSelect}
        style={styles.details}
      >
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {distanceM !== null && `${formatQuantity('distance', distanceM)} · `}
          {region}
        </Text>
        <Text variant="captionStrong" color="accentText">
          {phone}
        </Text>
      </Touchable>
      {email !== '' && (
        <IconButton
          variant="outlined"
          icon="email-outline"
          label={t('support.dealers.email', { name })}
          onPress={() =>
            openUrl(
              buildEmailUrl(email),
              t('support.dealers.emailFailed', { email }),
            )
          }
        />
      )}
      <IconButton
        variant="filled"
        icon="phone"
        label={t('support.dealers.call', { name })}
        onPress={() =>
          openUrl(
            buildPhoneUrl(phone),
            t('support.dealers.callFailed', { phone }),
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
});
