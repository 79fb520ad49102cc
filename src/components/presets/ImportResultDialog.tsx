import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResult } from '@/actions/presetImport';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { joinParts } from '@/helpers/format';

interface ImportResultDialogProps {
  result: ImportResult;
  onClose(): void;
}

export function ImportResultDialog({
  result,
  onClose,
}: ImportResultDialogProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <Button
      className="flex-1"
      variant="primary"
      label={t('common.done')}
      onPress={onClose}
    />
  );

  if ('errorCode' in result) {
    return (
      <Dialog
        title={t('presetImport.failedTitle')}
        message={t(`presetImport.errors.${result.errorCode}`)}
        buttons={buttons}
        onDismiss={onClose}
      />
    );
  }

  const { importedCount, skippedEntries } = result;
  return (
    <Dialog
      title={t('presetImport.result', {
        importedCount,
        skippedCount: skippedEntries.length,
      })}
      buttons={buttons}
      onDismiss={onClose}
    >
      {skippedEntries.length > 0 && (
        <RowGroup isOutlined>
          {skippedEntries.map(({ index, name, invalidFields }) => (
            <View key={index} accessible className="gap-0.5 py-2.5">
              <Text variant="bodyStrong">
                {joinParts(
                  t('presetImport.entry', { number: index + 1 }),
                  name,
                )}
              </Text>
              <Text variant="caption" color="muted">
                {invalidFields
                  .map((field) => t(`presets.problems.${field}`))
                  .join(' ')}
              </Text>
            </View>
          ))}
        </RowGroup>
      )}
    </Dialog>
  );
}
