<resources>
    <color name="app_background">#10141C</color>
    <color name="app_accent">#7FB2FF</color>
</resources>
