import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ScrollScreen } from '../../../shared/components/Screen';
import type { Action } from '../../../shared/hooks/useAction';
import { MachineLockedBanner } from '../../../shared/machines/MachineBanners';

interface MachineFormScreenProps extends PropsWithChildren {
  saveAction: Action;
  isLocked: boolean;
  /** Stays in view above Save. */
  footerBanner?: ReactNode;
}

/** A form whose Save is withheld while the machine is steering. */
export function MachineFormScreen({
  saveAction,
  isLocked,
  footerBanner,
  children,
}: MachineFormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={
        <>
          {footerBanner}
          <Button
            label={t('common.save')}
            isDisabled={isLocked}
            isLoading={saveAction.isPending}
            onPress={saveAction.run}
          />
        </>
      }
    >
      {isLocked && <MachineLockedBanner />}
      {children}
    </ScrollScreen>
  );
}
