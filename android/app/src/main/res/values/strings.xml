<resources>
    <string name="app_name">World City Guide</string>
</resources>
