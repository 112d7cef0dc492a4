import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { createStyles } from '../context/theme';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Row } from './Stack';
import { Text } from './Text';

/** Content that stays visible and usable above every dialog. */
export const DialogBannerContext = createContext<ReactNode>(null);

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal card, open for as long as it is mounted. Children that can overflow must scroll. */
export function Dialog({
  title,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const banners = useContext(DialogBannerContext);
  const insets = useSafeAreaPadding();
  return (
    <ModalLayer onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.window, insets]}>
          {banners}
          <View style={styles.frame}>
            <View style={styles.dialog}>
              <Row justify="space-between">
                <Text role="heading" variant="subheading" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, scale }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  window: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 460 * scale,
    maxHeight: '100%',
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.background,
  },
  title: { paddingVertical: spacing.sm },
}));
