<resources>
    <string name="app_name">Morrow</string>
    <string name="reminder_channel_name">Reminders</string>
</resources>
