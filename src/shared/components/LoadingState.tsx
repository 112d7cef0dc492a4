import { Spinner } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/theme';
import { Column } from './Stack';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column isFlexible align="center" justify="center">
      <Spinner
        size="large"
        color={colors.accentText}
        aria-label={t('common.loading')}
      />
    </Column>
  );
}
