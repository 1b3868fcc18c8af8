import Moon from 'lucide-react-native/icons/moon';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { createSettingEdit, DEFAULT_SETTINGS, getSetting } from '../../../core/facts/settings';
import { formatSleepWindow } from '../../../core/format/dates';
import { MIN_VALID_HOURS } from '../../../core/nights/nights';
import {
  getSleepWindowHours,
  listSuggestedWindows,
  type SleepWindow,
} from '../../../core/nights/sleep-window';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { Row, Stack } from '../../ui/layout';
import { OptionCards } from '../../ui/OptionCards';
import { TimeField } from '../../ui/picker-fields';
import { SecondaryText } from '../../ui/Text';

const PRESETS = [
  { label: 'I sleep at night', icon: Moon, value: DEFAULT_SETTINGS.sleepWindow },
  { label: 'I sleep by day', icon: Sun, value: { start: '04:00', end: '20:00' } },
  { label: 'My shifts rotate', icon: SunMoon, value: { start: '00:00', end: '00:00' } },
];

function isSameWindow(left: SleepWindow, right: SleepWindow): boolean {
  return left.start === right.start && left.end === right.end;
}

export function SleepWindowScreen({ navigation }: MainScreenProps<'SleepWindow'>) {
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  const [sleepWindow, setSleepWindow] = useState(getSetting(facts, 'sleepWindow'));
  const isTooShort = getSleepWindowHours(sleepWindow) < MIN_VALID_HOURS;

  const suggestion = listSuggestedWindows(facts, useToday()).at(-1);
  const options =
    suggestion && !PRESETS.some(({ value }) => isSameWindow(value, suggestion))
      ? [{ label: 'Fit my recent sleep', icon: BedDouble, value: suggestion }, ...PRESETS]
      : PRESETS;

  function saveWindow() {
    if (saveEdits([createSettingEdit('sleepWindow', sleepWindow)])) navigation.goBack();
  }

  return (
    <DetailScreen
      title="Sleep window"
      subtitle={`A night counts when at least ${MIN_VALID_HOURS} hours of it fall between these times.`}
      footer={<Button label="Save" isDisabled={isTooShort} onPress={saveWindow} />}
    >
      <OptionCards
        label="When you sleep"
        options={options.map((option) => ({
          ...option,
          description: formatSleepWindow(option.value),
        }))}
        value={options.find(({ value }) => isSameWindow(value, sleepWindow))?.value ?? null}
        onChange={setSleepWindow}
      />
      <Row gap="md" align="flex-start">
        <Stack fill>
          <TimeField
            label="From"
            value={sleepWindow.start}
            onChange={(start) => setSleepWindow({ ...sleepWindow, start })}
          />
        </Stack>
        <Stack fill>
          <TimeField
            label="Until"
            value={sleepWindow.end}
            error={isTooShort ? `Allow at least ${MIN_VALID_HOURS} hours.` : undefined}
            onChange={(end) => setSleepWindow({ ...sleepWindow, end })}
          />
        </Stack>
      </Row>
      <SecondaryText>
        Your bracelet gets the new times as soon as it is nearby, and looks again at any recent
        nights that fell short.
      </SecondaryText>
    </DetailScreen>
  );
}
