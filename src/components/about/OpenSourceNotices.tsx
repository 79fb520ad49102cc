import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { LinkRow } from '@/components/LinkRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

import notices from './notices.json';

export function OpenSourceNotices(): ReactElement {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<(typeof notices)[number] | null>(
    null,
  );
  const closeNotice = (): void => setOpenNotice(null);

  return (
    <>
      <RowGroup>
        {notices.map((notice) => (
          <LinkRow
            key={notice.license}
            label={notice.license}
            onPress={() => setOpenNotice(notice)}
          />
        ))}
      </RowGroup>
      {openNotice && (
        <Dialog
          title={openNotice.license}
          onDismiss={closeNotice}
          buttons={
            <Button
              className="flex-1"
              label={t('common.done')}
              onPress={closeNotice}
            />
          }
        >
          <View className="gap-1.5">
            {openNotice.components.map((component) => (
              <Text key={component} variant="caption">
                {component}
              </Text>
            ))}
          </View>
          <Text variant="caption" color="muted">
            {openNotice.text}
          </Text>
        </Dialog>
      )}
    </>
  );
}
