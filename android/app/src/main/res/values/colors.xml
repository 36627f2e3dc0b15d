<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_accent">#0E5FD8</color>
</resources>
