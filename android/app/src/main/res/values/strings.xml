<resources>
    <string name="app_name">Headrace</string>
</resources>
