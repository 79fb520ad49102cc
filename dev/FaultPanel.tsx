import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LinkRow } from '@/components/LinkRow';
import { ScrollArea } from '@/components/ScrollArea';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { FakeSerialPort } from './FakeSerialPort';
import { FAULTS } from './faults';

/** Opens from a handle in the app's left margin, where it covers no control. */
export function FaultPanel({ port }: { port: FakeSerialPort }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [activeFaults, setActiveFaults] = useState<Record<string, boolean>>({});

  return (
    <>
      {isOpen && (
        <View className="absolute inset-y-0 left-0 w-72 border-r border-border bg-surface pl-6 pr-4">
          <ScrollArea>
            <Text variant="label" className="py-4">
              Fake adapter
            </Text>
            {FAULTS.map(({ label, isOneOff, apply }) =>
              isOneOff ? (
                <LinkRow
                  key={label}
                  label={label}
                  onPress={() => apply(port, true)}
                />
              ) : (
                <SwitchRow
                  key={label}
                  label={label}
                  isOn={activeFaults[label] ?? false}
                  onChange={(isOn) => {
                    apply(port, isOn);
                    setActiveFaults({ ...activeFaults, [label]: isOn });
                  }}
                />
              ),
            )}
          </ScrollArea>
        </View>
      )}
      <Touchable
        label="Fake adapter faults"
        onPress={() => setIsOpen(!isOpen)}
        className="absolute left-0 top-1/4 h-14 w-3"
      >
        <View className="h-full w-1.5 rounded-r-full bg-faint" />
      </Touchable>
    </>
  );
}
