<resources>
    <string name="app_name">نبضة</string>
</resources>
