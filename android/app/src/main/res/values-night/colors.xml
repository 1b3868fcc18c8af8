<!-- Written by `npm run icons`. -->
<resources>
    <color name="accent">#7ED0C2</color>
    <color name="background">#151412</color>
</resources>
