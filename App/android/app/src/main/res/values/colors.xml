<resources>
    <color name="app_background">#F2F2F6</color>
    <color name="app_primary">#1D5FDB</color>
    <color name="logo_background">#FFD633</color>
    <color name="logo_foreground">#2B2100</color>
</resources>
