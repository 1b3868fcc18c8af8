<!-- Written by `npm run icons`. -->
<resources>
    <color name="accent">#14635F</color>
    <color name="background">#F7F3EC</color>
    <color name="launcher_background">#F7F3EC</color>
</resources>
