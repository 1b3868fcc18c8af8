import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import type { FactValue } from '../../../core/facts/fact';
import { createSettingEdit, getSetting } from '../../../core/facts/settings';
import { getReminderText } from '../../../core/reminders/reminder-text';
import { usePorts } from '../../ports/ports-context';
import { useAppDispatch, useAppSelector, useFacts, useSaveEdits } from '../../state/hooks';
import { enableNotifications } from '../../state/notifications/enable-notifications';
import { selectHasNotificationPermission } from '../../state/selectors';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { DetailScreen } from '../../ui/DetailScreen';
import { Row, Stack } from '../../ui/layout';
import { ListSection, SwitchRow } from '../../ui/list';
import { TimeField } from '../../ui/picker-fields';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function NotificationsScreen() {
  const dispatch = useAppDispatch();
  const saveEdits = useSaveEdits();
  const { systemSettings } = usePorts();
  const reminders = getSetting(useFacts(), 'reminders');
  const hasPermission = useAppSelector(selectHasNotificationPermission);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  const { notificationsOn, reminderTime, showDetails } = reminders;
  const isBlocked = hasPermission === false && (notificationsOn || hasRequestedPermission);
  const preview = getReminderText('period', showDetails);

  function saveReminders(changes: Partial<FactValue<'reminders'>>) {
    saveEdits([createSettingEdit('reminders', { ...reminders, ...changes })]);
  }

  async function enableReminders() {
    await dispatch(enableNotifications());
    setHasRequestedPermission(true);
  }

  // A new phone restores `notificationsOn`, but iOS lists the permission only once it is requested.
  const unblockAction = hasRequestedPermission
    ? { label: 'Open phone settings', onPress: () => systemSettings.openSettings() }
    : { label: 'Allow notifications', onPress: enableReminders };

  return (
    <DetailScreen title="Notifications">
      {isBlocked && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="This phone isn’t allowing notifications"
          body="Reminders can’t reach you until it does. Today still shows anything that needs an answer."
          actions={[unblockAction]}
        />
      )}
      <ListSection footnote="At most one a day: when your period is due, or when you haven’t synced. None while you are taking a break.">
        <SwitchRow
          label="Reminders"
          isOn={notificationsOn}
          onChange={(isOn) =>
            isOn ? enableReminders() : saveReminders({ notificationsOn: false })
          }
        />
      </ListSection>
      {notificationsOn && (
        <>
          <TimeField
            label="Reminder time"
            hint="In your local time, wherever you are."
            value={reminderTime}
            onChange={(time) => saveReminders({ reminderTime: time })}
          />
          <Section title="On your lock screen">
            <ListSection>
              <SwitchRow
                label="Show details"
                description="Lets a reminder mention your period."
                isOn={showDetails}
                onChange={(isOn) => saveReminders({ showDetails: isOn })}
              />
            </ListSection>
            <Card>
              <Stack accessible gap="xxs">
                <Row justify="space-between">
                  <Text variant="caption" color="textMuted">
                    Preview
                  </Text>
                  <Text variant="caption" color="textMuted">
                    {reminderTime}
                  </Text>
                </Row>
                <Text variant="label">{preview.title}</Text>
                <Text variant="small">{preview.body}</Text>
              </Stack>
            </Card>
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
