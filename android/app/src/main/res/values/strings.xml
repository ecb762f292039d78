<resources>
    <string name="app_name">Rollsheet</string>
</resources>
