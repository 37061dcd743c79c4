<!-- Keep in sync with the light palette in src/theme/palettes.js. -->
<resources>
    <color name="background">#F1F5F9</color>
    <color name="primary">#0B6BE0</color>
    <color name="on_primary">#FFFFFF</color>

    <!-- The launcher icon is the same in both themes. -->
    <color name="launcher_background">#0B6BE0</color>
    <color name="launcher_foreground">#FFFFFF</color>
</resources>
