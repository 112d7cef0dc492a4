import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildEmailUrl,
  buildPhoneUrl,
} from '../../../services/support/contactUrls';
import type { ListedDealer } from '../../../services/support/sortDealers';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/context/theme';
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
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <Card isHighlighted={isSelected} style={styles.card} testID="dealer-card">
      <Touchable
        accessibilityHint={t('support.dealers.showOnMap')}
        onPress={onSelect}
        style={styles.heading}
      >
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {distanceM !== null && `${formatQuantity('distance', distanceM)} · `}
          {region}
        </Text>
      </Touchable>
      <Row>
        <Text
          variant="captionStrong"
          color="accentText"
          selectable
          style={styles.phone}
        >
          {phone}
        </Text>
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
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.sm + spacing.xs },
  heading: { minHeight: sizes.touchTarget },
  phone: { flex: 1 },
}));
