<!-- The values of DARK_PALETTE in domain/src/palette.js. -->
<resources>
    <color name="app_background">#0E1215</color>
    <color name="app_primary">#5CC8EE</color>
</resources>
