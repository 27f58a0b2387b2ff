<resources>
    <string name="app_name">Tapsake</string>
</resources>
