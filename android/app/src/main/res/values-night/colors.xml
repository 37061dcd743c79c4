<!-- Keep in sync with the dark palette in src/theme/palettes.js. -->
<resources>
    <color name="background">#10161F</color>
    <color name="primary">#00E592</color>
    <color name="on_primary">#04251A</color>
</resources>
