import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { DetailCard } from '@/components/DetailCard';
import { Dialog } from '@/components/Dialog';
import { useStores } from '@/hooks/useAppContext';

export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useStore(
    useStores().overlays,
    (state) => state.confirmation,
  );
  if (!confirmation) return null;
  const { title, message, details, confirmLabel, isDestructive, answer } =
    confirmation;

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => answer(false)}
      buttons={
        <>
          <Button
            className="flex-auto"
            label={t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            className="flex-auto"
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      {details && <DetailCard details={details} />}
    </Dialog>
  );
}
