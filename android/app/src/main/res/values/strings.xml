<resources>
    <string name="app_name">Nabda</string>
</resources>
