<resources>
    <string name="app_name">무사록</string>
</resources>
