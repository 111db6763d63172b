<!-- The values of LIGHT_PALETTE in domain/src/palette.js. -->
<resources>
    <color name="app_background">#F7F8F9</color>
    <color name="app_primary">#006A8E</color>
    <color name="logo_background">#006A8E</color>
</resources>
