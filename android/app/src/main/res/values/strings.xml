<resources>
    <string name="app_name">Kilotrip</string>
</resources>
