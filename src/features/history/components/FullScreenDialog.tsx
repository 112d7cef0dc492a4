import { useContext, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DialogBannerContext,
  type Dialog,
} from '../../../shared/components/Dialog';
import { Header } from '../../../shared/components/Header';
import { IconButton } from '../../../shared/components/IconButton';
import { ModalLayer } from '../../../shared/components/ModalLayer';
import { createStyles } from '../../../shared/context/theme';
import { useSafeAreaPadding } from '../../../shared/hooks/useSafeAreaPadding';

/** Replaces `Dialog` for content that needs the whole width of a phone. */
export function FullScreenDialog({
  title,
  onClose,
  children,
}: ComponentProps<typeof Dialog>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const banners = useContext(DialogBannerContext);
  const insets = useSafeAreaPadding();
  return (
    <ModalLayer onRequestClose={onClose}>
      <View style={[styles.window, insets]}>
        {banners}
        <Header title={title}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Header>
        <View style={styles.content}>{children}</View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  window: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, gap: spacing.md, padding: spacing.md },
}));
