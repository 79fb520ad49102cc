import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAppContext } from '@/hooks/useAppContext';
import type { StorageProblem } from '@/stores/persistedStore';

export function StorageBanner({
  problem,
}: {
  problem: StorageProblem;
}): ReactElement {
  const { t } = useTranslation();
  const { actions, stores } = useAppContext();

  return problem.type === 'unreadable' ? (
    <Banner severity="error" message={t('storage.presetsUnreadable')}>
      <Button
        size="small"
        label={t('common.tryAgain')}
        onPress={() => void stores.presets.load()}
      />
    </Banner>
  ) : (
    <Banner severity="warning" message={t('storage.presetsCorrupt')}>
      <Button
        size="small"
        label={t('storage.saveCopy')}
        onPress={() =>
          void actions.files.exportCorruptPresets(problem.storedText)
        }
      />
    </Banner>
  );
}
